export { PaymentScreen as default } from '@/components/payments/PaymentScreen';
