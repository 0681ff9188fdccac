export { EditCourseScreen as default } from '@/modules/courses/screens/EditCourseScreen';
