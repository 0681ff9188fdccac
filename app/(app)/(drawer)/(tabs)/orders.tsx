export { NetworkOrdersScreen as default } from '@/modules/orders/screens/NetworkOrdersScreen';
