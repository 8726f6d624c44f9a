export { NewRequestScreen as default } from '@/components/serviceRequests/NewRequestScreen';
