export { MessagesScreen as default } from '@/modules/messaging/screens/MessagesScreen';
