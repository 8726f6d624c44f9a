export { TransferScreen as default } from '@/components/bankAccounts/TransferScreen';
