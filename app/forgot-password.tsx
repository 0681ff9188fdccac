export { ForgotPasswordScreen as default } from '@/modules/accounts/screens/ForgotPasswordScreen';
