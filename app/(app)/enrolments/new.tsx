export { NewEnrolmentScreen as default } from '@/modules/enrolments/screens/NewEnrolmentScreen';
