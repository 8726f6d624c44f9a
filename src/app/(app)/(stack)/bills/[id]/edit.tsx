export { EditBillScreen as default } from '@/components/bills/EditBillScreen';
