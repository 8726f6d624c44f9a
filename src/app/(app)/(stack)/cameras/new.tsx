export { CameraFormScreen as default } from '@/components/cameras/CameraFormScreen';
