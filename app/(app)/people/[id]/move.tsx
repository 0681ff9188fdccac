export { MoveStudentScreen as default } from '@/modules/composite/personRecord/screens/MoveStudentScreen';
