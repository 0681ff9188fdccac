export { NotificationPreferencesScreen as default } from '@/modules/notifications/screens/NotificationPreferencesScreen';
