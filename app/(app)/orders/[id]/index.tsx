export { OrderScreen as default } from '@/modules/orders/screens/OrderScreen';
