export { ActivityScreen as default } from '@/modules/dashboard/screens/ActivityScreen';
