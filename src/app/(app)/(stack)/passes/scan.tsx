export { ScannerScreen as default } from '@/components/passes/ScannerScreen';
