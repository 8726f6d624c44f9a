export { BillImportScreen as default } from '@/components/billImports/BillImportScreen';
