export { ReadingImportScreen as default } from '@/components/meters/ReadingImportScreen';
