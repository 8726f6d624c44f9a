export { AlarmsScreen as default } from '@/components/alarms/AlarmsScreen';
