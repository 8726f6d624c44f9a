export { RequestScreen as default } from '@/components/serviceRequests/RequestScreen';
