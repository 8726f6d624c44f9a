export { EntryRequestScreen as default } from '@/components/entryRequests/EntryRequestScreen';
