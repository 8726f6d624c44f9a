export { EntryRequestFormScreen as default } from '@/components/entryRequests/EntryRequestFormScreen';
