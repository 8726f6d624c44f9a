export { OrdersScreen as default } from '@/components/serviceOrders/OrdersScreen';
