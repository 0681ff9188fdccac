export { PayScreen as default } from '@/modules/portal/screens/PayScreen';
