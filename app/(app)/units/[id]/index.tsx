export { UnitDetailScreen as default } from '@/modules/units/screens/UnitDetailScreen';
