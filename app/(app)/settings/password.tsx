export { ChangePasswordScreen as default } from '@/modules/accounts/screens/ChangePasswordScreen';
