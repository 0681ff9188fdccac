export { ReminderTemplateScreen as default } from '@/modules/reminders/screens/ReminderTemplateScreen';
