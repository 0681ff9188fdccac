export { PayScreen as default } from '@/modules/checkout/screens/PayScreen';
