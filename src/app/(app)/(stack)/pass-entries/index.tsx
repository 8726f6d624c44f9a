export { EntryLogScreen as default } from '@/components/entryLog/EntryLogScreen';
