export { BillImportScreen as default } from '@/components/bills/BillImportScreen';
