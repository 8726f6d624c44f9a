export { EditFacilityScreen as default } from '@/components/bookings/EditFacilityScreen';
