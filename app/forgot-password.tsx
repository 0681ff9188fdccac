export { ForgotPasswordScreen as default } from '@/modules/users/screens/ForgotPasswordScreen';
