export { StaffScreen as default } from '@/components/households/StaffScreen';
