export { ReminderTemplateScreen as default } from '@/modules/messaging/screens/ReminderTemplateScreen';
