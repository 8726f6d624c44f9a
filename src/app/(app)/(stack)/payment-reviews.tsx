export { PaymentReviewsScreen as default } from '@/components/payments/PaymentReviewsScreen';
