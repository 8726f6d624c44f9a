export { NewBillScreen as default } from '@/components/bills/NewBillScreen';
