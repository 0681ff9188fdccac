export { PendingChargesScreen as default } from '@/modules/finance/screens/PendingChargesScreen';
