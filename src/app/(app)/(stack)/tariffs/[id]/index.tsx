export { TariffScreen as default } from '@/components/tariffs/TariffScreen';
