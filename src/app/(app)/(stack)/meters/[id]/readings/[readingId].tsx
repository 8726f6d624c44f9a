export { EditReadingScreen as default } from '@/components/meters/EditReadingScreen';
