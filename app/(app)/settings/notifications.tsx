export { NotificationSettingsScreen as default } from '@/modules/notifications/screens/NotificationSettingsScreen';
