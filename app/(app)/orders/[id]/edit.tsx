export { EditOrderScreen as default } from '@/modules/orders/screens/EditOrderScreen';
