export { EnrolFamilyScreen as default } from '@/modules/familyEnrolments/screens/EnrolFamilyScreen';
