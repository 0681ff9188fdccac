export { NewGroupScreen as default } from '@/modules/orders/screens/NewGroupScreen';
