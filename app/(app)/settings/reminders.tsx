export { ReminderSettingsScreen as default } from '@/modules/messaging/screens/ReminderSettingsScreen';
