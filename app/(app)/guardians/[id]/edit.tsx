export { EditGuardianScreen as default } from '@/modules/people/screens/EditGuardianScreen';
