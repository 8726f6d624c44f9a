export { InviteCodeScreen as default } from '@/components/accounts/InviteCodeScreen';
