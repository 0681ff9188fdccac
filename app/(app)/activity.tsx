export { ActivityScreen as default } from '@/modules/activity/screens/ActivityScreen';
