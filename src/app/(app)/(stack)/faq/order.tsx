export { FaqOrderScreen as default } from '@/components/faq/FaqOrderScreen';
