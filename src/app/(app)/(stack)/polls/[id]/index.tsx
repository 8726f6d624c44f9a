export { PollScreen as default } from '@/components/polls/PollScreen';
