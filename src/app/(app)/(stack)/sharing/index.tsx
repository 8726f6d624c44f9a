export { SharingScreen as default } from '@/components/sharing/SharingScreen';
