export { PaymentReviewsScreen as default } from '@/components/bills/PaymentReviewsScreen';
