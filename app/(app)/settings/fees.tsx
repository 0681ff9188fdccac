export { FeesScreen as default } from '@/modules/finance/screens/FeesScreen';
