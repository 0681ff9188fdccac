export { ChangePasswordScreen as default } from '@/modules/users/screens/ChangePasswordScreen';
