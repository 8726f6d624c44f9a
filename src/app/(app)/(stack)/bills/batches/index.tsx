export { BillBatchesScreen as default } from '@/components/billing/BillBatchesScreen';
