export { CarsScreen as default } from '@/components/cars/CarsScreen';
