export { GuardianScreen as default } from '@/modules/composite/personRecord/screens/GuardianScreen';
