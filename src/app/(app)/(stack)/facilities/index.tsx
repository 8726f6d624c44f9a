export { FacilitiesScreen as default } from '@/components/bookings/FacilitiesScreen';
