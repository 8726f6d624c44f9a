export { MeterImportScreen as default } from '@/components/meters/MeterImportScreen';
