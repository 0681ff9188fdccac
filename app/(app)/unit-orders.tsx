export { UnitOrdersScreen as default } from '@/modules/orders/screens/UnitOrdersScreen';
