export { EnrolmentPageScreen as default } from '@/modules/enrolmentPage/screens/EnrolmentPageScreen';
