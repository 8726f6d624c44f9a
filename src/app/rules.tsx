export { RulesScreen as default } from '@/components/legal/RulesScreen';
