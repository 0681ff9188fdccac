export { SignInScreen as default } from '@/modules/auth/screens/SignInScreen';
