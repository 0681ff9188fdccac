export { EditAssessmentScreen as default } from '@/modules/grades/screens/EditAssessmentScreen';
