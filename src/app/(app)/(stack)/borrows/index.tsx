export { BorrowsScreen as default } from '@/components/sharing/BorrowsScreen';
