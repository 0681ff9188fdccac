export { PriceOrderScreen as default } from '@/modules/orders/screens/PriceOrderScreen';
