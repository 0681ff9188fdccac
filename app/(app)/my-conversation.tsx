export { OwnConversationScreen as default } from '@/modules/inbox/screens/OwnConversationScreen';
