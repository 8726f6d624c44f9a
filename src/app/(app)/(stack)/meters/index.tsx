export { MetersScreen as default } from '@/components/meters/MetersScreen';
