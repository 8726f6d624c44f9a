export { EditPostScreen as default } from '@/components/posts/EditPostScreen';
