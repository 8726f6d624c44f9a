export { InviteLinkScreen as default } from '@/components/accounts/InviteLinkScreen';
