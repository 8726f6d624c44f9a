export { CodeScreen as default } from '@/components/accounts/CodeScreen';
