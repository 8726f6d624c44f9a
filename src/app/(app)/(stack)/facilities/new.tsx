export { FacilityFormScreen as default } from '@/components/bookings/FacilityFormScreen';
