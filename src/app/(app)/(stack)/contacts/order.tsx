export { ContactOrderScreen as default } from '@/components/contacts/ContactOrderScreen';
