export { PaymentDetailsScreen as default } from '@/modules/portal/screens/PaymentDetailsScreen';
