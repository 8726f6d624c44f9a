export { BlockedAuthorsScreen as default } from '@/components/moderation/BlockedAuthorsScreen';
