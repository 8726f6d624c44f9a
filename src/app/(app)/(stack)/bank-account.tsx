export { BankAccountScreen as default } from '@/components/bankAccounts/BankAccountScreen';
