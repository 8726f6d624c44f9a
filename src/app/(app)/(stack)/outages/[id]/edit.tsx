export { EditOutageScreen as default } from '@/components/outages/EditOutageScreen';
