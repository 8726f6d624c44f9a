export { RequestsScreen as default } from '@/components/serviceRequests/RequestsScreen';
