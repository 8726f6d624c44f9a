export { ReportsScreen as default } from '@/components/moderation/ReportsScreen';
