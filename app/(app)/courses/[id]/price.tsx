export { CoursePriceScreen as default } from '@/modules/courses/screens/CoursePriceScreen';
