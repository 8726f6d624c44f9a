export { BillBatchScreen as default } from '@/components/billing/BillBatchScreen';
