export { SendReminderSheet } from './components/SendReminderSheet';
