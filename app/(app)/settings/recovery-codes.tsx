export { RecoveryCodesScreen as default } from '@/modules/security/screens/RecoveryCodesScreen';
