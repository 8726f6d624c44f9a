export { ServicesScreen as default } from '@/components/serviceOrders/ServicesScreen';
