export { EditItemScreen as default } from '@/components/sharing/EditItemScreen';
