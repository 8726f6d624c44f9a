export { DebtorsScreen as default } from '@/components/bills/DebtorsScreen';
