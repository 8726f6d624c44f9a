export { OutagesScreen as default } from '@/components/outages/OutagesScreen';
