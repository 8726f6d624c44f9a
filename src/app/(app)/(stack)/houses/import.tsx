export { HouseImportScreen as default } from '@/components/households/HouseImportScreen';
