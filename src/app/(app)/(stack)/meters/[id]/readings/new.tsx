export { NewReadingScreen as default } from '@/components/meters/NewReadingScreen';
