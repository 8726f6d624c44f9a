export { HubScreen as default } from '@/components/hubs/HubScreen';
