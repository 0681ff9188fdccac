export { ClassesScreen as default } from '@/modules/classes/screens/ClassesScreen';
