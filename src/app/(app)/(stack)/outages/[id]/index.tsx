export { OutageScreen as default } from '@/components/outages/OutageScreen';
