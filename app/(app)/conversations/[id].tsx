export { ConversationScreen as default } from '@/modules/inbox/screens/ConversationScreen';
