export { AuditLogScreen as default } from '@/components/households/AuditLogScreen';
