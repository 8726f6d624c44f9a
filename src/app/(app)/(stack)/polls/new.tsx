export { PollFormScreen as default } from '@/components/polls/PollFormScreen';
