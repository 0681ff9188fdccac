export { TeacherPayScreen as default } from '@/modules/teacherPay/screens/TeacherPayScreen';
