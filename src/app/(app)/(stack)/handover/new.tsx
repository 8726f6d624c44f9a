export { HandoverFormScreen as default } from '@/components/gate/HandoverFormScreen';
