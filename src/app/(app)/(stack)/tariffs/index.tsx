export { TariffsScreen as default } from '@/components/tariffs/TariffsScreen';
