export { EditFaqItemScreen as default } from '@/components/faq/EditFaqItemScreen';
