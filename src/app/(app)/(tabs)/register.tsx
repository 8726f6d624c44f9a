export { HousesScreen as default } from '@/components/households/HousesScreen';
