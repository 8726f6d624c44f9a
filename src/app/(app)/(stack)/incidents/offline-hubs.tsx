export { OfflineHubsScreen as default } from '@/components/alarms/OfflineHubsScreen';
