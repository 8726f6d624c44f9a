export { InviteSheetScreen as default } from '@/components/households/InviteSheetScreen';
