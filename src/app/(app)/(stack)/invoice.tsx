export { InvoiceScreen as default } from '@/components/invoices/InvoiceScreen';
