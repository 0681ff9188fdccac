export { UnitDetailScreen as default } from '@/modules/composite/unitRecord/screens/UnitDetailScreen';
