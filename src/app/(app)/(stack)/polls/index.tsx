export { PollsScreen as default } from '@/components/polls/PollsScreen';
