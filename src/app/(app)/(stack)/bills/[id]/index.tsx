export { BillScreen as default } from '@/components/ledger/BillScreen';
