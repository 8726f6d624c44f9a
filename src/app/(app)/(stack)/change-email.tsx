export { EmailChangeScreen as default } from '@/components/accounts/EmailChangeScreen';
