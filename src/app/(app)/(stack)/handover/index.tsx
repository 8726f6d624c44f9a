export { HandoverScreen as default } from '@/components/gate/HandoverScreen';
