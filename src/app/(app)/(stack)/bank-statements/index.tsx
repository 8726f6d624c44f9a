export { BankTransactionsScreen as default } from '@/components/bankStatements/BankTransactionsScreen';
