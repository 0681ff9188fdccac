export { BookLessonScreen as default } from '@/modules/hourPackages/screens/BookLessonScreen';
