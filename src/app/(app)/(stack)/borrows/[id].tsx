export { BorrowScreen as default } from '@/components/sharing/BorrowScreen';
