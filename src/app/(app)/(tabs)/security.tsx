export { SecurityScreen as default } from '@/components/alarms/SecurityScreen';
