export { NewMeterScreen as default } from '@/components/meters/NewMeterScreen';
