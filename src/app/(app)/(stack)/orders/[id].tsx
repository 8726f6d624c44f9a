export { OrderScreen as default } from '@/components/serviceOrders/OrderScreen';
