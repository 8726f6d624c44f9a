export { PostScreen as default } from '@/components/posts/PostScreen';
