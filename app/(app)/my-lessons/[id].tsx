export { FamilyLessonScreen as default } from '@/modules/composite/portal/screens/FamilyLessonScreen';
