export { VisitorsScreen as default } from '@/components/gate/VisitorsScreen';
