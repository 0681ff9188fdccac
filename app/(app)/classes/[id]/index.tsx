export { ClassDetailScreen as default } from '@/modules/classes/screens/ClassDetailScreen';
