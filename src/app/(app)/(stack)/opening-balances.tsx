export { OpeningBalanceImportScreen as default } from '@/components/openingBalances/OpeningBalanceImportScreen';
