export { MeterReportScreen as default } from '@/components/meters/MeterReportScreen';
