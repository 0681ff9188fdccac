export { InviteScreen as default } from '@/modules/users/screens/InviteScreen';
