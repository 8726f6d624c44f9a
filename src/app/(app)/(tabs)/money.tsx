export { TownBillsScreen as default } from '@/components/bills/TownBillsScreen';
