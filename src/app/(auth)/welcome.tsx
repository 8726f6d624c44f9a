export { WelcomeScreen as default } from '@/components/accounts/WelcomeScreen';
