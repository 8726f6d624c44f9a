export { MaintenanceBlockScreen as default } from '@/components/bookings/MaintenanceBlockScreen';
