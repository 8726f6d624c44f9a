export { DevicesScreen as default } from '@/components/households/DevicesScreen';
