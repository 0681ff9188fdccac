export { NetworkPriceScreen as default } from '@/modules/courses/screens/NetworkPriceScreen';
