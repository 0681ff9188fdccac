export { GroupScreen as default } from '@/modules/orders/screens/GroupScreen';
