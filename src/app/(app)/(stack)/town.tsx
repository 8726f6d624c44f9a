export { TownScreen as default } from '@/components/households/TownScreen';
