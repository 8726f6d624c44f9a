export { ItemFormScreen as default } from '@/components/sharing/ItemFormScreen';
