export { ManualEntryScreen as default } from '@/components/gate/ManualEntryScreen';
