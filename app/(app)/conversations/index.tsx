export { InboxScreen as default } from '@/modules/inbox/screens/InboxScreen';
