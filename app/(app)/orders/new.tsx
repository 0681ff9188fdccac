export { NewOrderScreen as default } from '@/modules/orders/screens/NewOrderScreen';
