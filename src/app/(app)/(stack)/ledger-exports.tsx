export { LedgerExportsScreen as default } from '@/components/ledgerExports/LedgerExportsScreen';
