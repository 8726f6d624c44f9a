export { PassesScreen as default } from '@/components/passes/PassesScreen';
