export { LeaveClassScreen as default } from '@/modules/enrolments/screens/LeaveClassScreen';
