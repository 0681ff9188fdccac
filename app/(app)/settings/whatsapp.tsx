export { WhatsAppSettingsScreen as default } from '@/modules/messaging/screens/WhatsAppSettingsScreen';
