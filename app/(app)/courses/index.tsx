export { CoursesScreen as default } from '@/modules/courses/screens/CoursesScreen';
