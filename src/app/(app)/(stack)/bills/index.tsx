export { BillsScreen as default } from '@/components/bills/BillsScreen';
