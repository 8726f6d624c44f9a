export { EditHouseScreen as default } from '@/components/households/EditHouseScreen';
