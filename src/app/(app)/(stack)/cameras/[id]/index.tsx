export { CameraScreen as default } from '@/components/cameras/CameraScreen';
