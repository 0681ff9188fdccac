export { GradebookScreen as default } from '@/modules/grades/screens/GradebookScreen';
