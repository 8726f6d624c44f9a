export { AddMembershipScreen as default } from '@/components/accounts/AddMembershipScreen';
