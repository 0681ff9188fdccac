export { PayerScreen as default } from '@/modules/finance/screens/PayerScreen';
