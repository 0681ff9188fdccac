export { DeliveryScreen as default } from '@/modules/orders/screens/DeliveryScreen';
