export { PaymentScreen as default } from '@/components/bills/PaymentScreen';
