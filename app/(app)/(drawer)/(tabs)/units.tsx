export { UnitsScreen as default } from '@/modules/units/screens/UnitsScreen';
