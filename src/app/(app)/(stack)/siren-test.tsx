export { SirenTestScreen as default } from '@/components/notifications/SirenTestScreen';
