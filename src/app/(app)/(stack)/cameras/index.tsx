export { CamerasScreen as default } from '@/components/cameras/CamerasScreen';
