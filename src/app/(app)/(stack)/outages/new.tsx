export { OutageFormScreen as default } from '@/components/outages/OutageFormScreen';
