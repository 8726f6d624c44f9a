export { StatementImportScreen as default } from '@/components/bankStatements/StatementImportScreen';
