export { PassScreen as default } from '@/components/passes/PassScreen';
