export { ItemScreen as default } from '@/components/sharing/ItemScreen';
