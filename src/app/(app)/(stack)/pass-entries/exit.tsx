export { UnmatchedExitScreen as default } from '@/components/gate/UnmatchedExitScreen';
