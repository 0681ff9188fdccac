export { PendingRequestsScreen as default } from '@/modules/composite/dashboard/screens/PendingRequestsScreen';
