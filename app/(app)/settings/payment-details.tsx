export { PaymentDetailsScreen as default } from '@/modules/checkout/screens/PaymentDetailsScreen';
