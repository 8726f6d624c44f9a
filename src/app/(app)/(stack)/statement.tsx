export { StatementScreen as default } from '@/components/ledger/StatementScreen';
