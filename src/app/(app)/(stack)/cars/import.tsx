export { CarImportScreen as default } from '@/components/cars/CarImportScreen';
