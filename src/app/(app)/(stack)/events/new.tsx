export { EventFormScreen as default } from '@/components/events/EventFormScreen';
