export { NewUnitScreen as default } from '@/modules/units/screens/NewUnitScreen';
