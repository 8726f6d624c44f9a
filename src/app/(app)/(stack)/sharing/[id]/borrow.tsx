export { NewBorrowScreen as default } from '@/components/sharing/NewBorrowScreen';
