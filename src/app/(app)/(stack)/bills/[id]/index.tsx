export { BillScreen as default } from '@/components/bills/BillScreen';
