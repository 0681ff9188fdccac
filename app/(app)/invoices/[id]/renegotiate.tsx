export { RenegotiationScreen as default } from '@/modules/finance/screens/RenegotiationScreen';
