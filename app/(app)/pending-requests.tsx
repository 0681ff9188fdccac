export { PendingRequestsScreen as default } from '@/modules/dashboard/screens/PendingRequestsScreen';
