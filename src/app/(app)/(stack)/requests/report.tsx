export { RequestReportScreen as default } from '@/components/serviceRequests/RequestReportScreen';
