export { HouseholdScreen as default } from '@/components/households/HouseholdScreen';
