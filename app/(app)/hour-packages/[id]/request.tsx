export { RequestLessonScreen as default } from '@/modules/hourPackages/screens/RequestLessonScreen';
