export { ManageScreen as default } from '@/components/households/ManageScreen';
