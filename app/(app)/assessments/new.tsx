export { NewAssessmentScreen as default } from '@/modules/grades/screens/NewAssessmentScreen';
