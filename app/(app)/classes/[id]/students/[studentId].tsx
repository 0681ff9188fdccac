export { ClassStudentScreen as default } from '@/modules/composite/classRecord/screens/ClassStudentScreen';
