export { InboxScreen as default } from '@/components/notifications/InboxScreen';
