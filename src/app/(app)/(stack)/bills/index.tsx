export { BillsScreen as default } from '@/components/ledger/BillsScreen';
