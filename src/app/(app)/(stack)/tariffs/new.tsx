export { NewTariffScreen as default } from '@/components/tariffs/NewTariffScreen';
