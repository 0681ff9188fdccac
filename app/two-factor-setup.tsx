export { TwoFactorSetupScreen as default } from '@/modules/security/screens/TwoFactorSetupScreen';
