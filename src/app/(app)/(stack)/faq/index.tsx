export { FaqScreen as default } from '@/components/faq/FaqScreen';
