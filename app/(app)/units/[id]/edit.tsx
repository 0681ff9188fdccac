export { EditUnitScreen as default } from '@/modules/units/screens/EditUnitScreen';
