export { IncidentScreen as default } from '@/components/alarms/IncidentScreen';
