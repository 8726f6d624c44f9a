export { SurveillanceScreen as default } from '@/components/cameras/SurveillanceScreen';
