export { TwoFactorScreen as default } from '@/modules/security/screens/TwoFactorScreen';
