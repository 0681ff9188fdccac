export { InvitationLinkScreen as default } from '@/modules/auth/screens/InvitationLinkScreen';
