export { BillingRunScreen as default } from '@/components/billing/BillingRunScreen';
