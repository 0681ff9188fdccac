export { NotificationsScreen as default } from '@/modules/notifications/screens/NotificationsScreen';
