export { PostFormScreen as default } from '@/components/posts/PostFormScreen';
