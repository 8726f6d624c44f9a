export { NewOrderScreen as default } from '@/components/serviceOrders/NewOrderScreen';
