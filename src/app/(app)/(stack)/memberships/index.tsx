export { MembershipsScreen as default } from '@/components/accounts/MembershipsScreen';
