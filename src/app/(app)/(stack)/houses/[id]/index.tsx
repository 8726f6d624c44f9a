export { HouseScreen as default } from '@/components/households/HouseScreen';
