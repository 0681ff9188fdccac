export { NewCourseScreen as default } from '@/modules/courses/screens/NewCourseScreen';
