export { MeterScreen as default } from '@/components/meters/MeterScreen';
