export { ResendInvitationScreen as default } from '@/modules/users/screens/ResendInvitationScreen';
