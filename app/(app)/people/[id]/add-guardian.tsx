export { AddGuardianScreen as default } from '@/modules/people/screens/AddGuardianScreen';
