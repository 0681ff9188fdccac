export { ResendInvitationScreen as default } from '@/modules/accounts/screens/ResendInvitationScreen';
