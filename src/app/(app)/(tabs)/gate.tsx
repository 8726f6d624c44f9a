export { GateScreen as default } from '@/components/gate/GateScreen';
