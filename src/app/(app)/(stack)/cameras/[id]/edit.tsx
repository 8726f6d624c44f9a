export { EditCameraScreen as default } from '@/components/cameras/EditCameraScreen';
