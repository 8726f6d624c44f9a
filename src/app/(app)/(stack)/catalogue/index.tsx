export { CatalogueScreen as default } from '@/components/serviceOrders/CatalogueScreen';
