export { CreditScreen as default } from '@/modules/orders/screens/CreditScreen';
