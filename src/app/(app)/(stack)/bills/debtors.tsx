export { DebtorsScreen as default } from '@/components/debtors/DebtorsScreen';
