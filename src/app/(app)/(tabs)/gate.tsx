export { GateScreen as default } from '@/components/passes/GateScreen';
