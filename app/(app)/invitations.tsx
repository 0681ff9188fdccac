export { InvitationsScreen as default } from '@/modules/auth/screens/InvitationsScreen';
