export { ReminderSettingsScreen as default } from '@/modules/reminders/screens/ReminderSettingsScreen';
