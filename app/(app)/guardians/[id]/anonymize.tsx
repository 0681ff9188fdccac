export { AnonymizeGuardianScreen as default } from '@/modules/privacy/screens/AnonymizeScreen';
