export { CourseScreen as default } from '@/modules/courses/screens/CourseScreen';
