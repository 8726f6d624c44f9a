export { FaqFormScreen as default } from '@/components/faq/FaqFormScreen';
