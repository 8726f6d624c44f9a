export { HouseFormScreen as default } from '@/components/households/HouseFormScreen';
