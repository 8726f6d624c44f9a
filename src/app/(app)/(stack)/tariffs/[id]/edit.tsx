export { EditTariffScreen as default } from '@/components/tariffs/EditTariffScreen';
