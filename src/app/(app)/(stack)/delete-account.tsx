export { DeleteAccountScreen as default } from '@/components/households/DeleteAccountScreen';
