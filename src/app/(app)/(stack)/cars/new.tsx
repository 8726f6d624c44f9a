export { CarFormScreen as default } from '@/components/cars/CarFormScreen';
