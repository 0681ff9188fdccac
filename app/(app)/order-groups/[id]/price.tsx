export { PriceGroupScreen as default } from '@/modules/orders/screens/PriceGroupScreen';
