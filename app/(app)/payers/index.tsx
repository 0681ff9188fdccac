export { PayersScreen as default } from '@/modules/finance/screens/PayersScreen';
