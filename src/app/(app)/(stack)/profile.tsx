export { ProfileScreen as default } from '@/components/accounts/ProfileScreen';
