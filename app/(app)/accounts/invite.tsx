export { InviteScreen as default } from '@/modules/accounts/screens/InviteScreen';
