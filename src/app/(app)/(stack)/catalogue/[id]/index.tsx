export { EditServiceScreen as default } from '@/components/serviceOrders/EditServiceScreen';
