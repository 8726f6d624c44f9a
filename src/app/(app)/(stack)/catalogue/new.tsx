export { ServiceFormScreen as default } from '@/components/serviceOrders/ServiceFormScreen';
