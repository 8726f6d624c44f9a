export { PassFormScreen as default } from '@/components/passes/PassFormScreen';
