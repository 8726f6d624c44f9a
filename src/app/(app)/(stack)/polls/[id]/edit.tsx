export { EditPollScreen as default } from '@/components/polls/EditPollScreen';
