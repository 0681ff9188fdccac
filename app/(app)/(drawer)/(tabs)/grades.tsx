export { GradesScreen as default } from '@/modules/grades/screens/GradesScreen';
