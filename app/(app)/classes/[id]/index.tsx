export { ClassDetailScreen as default } from '@/modules/composite/classRecord/screens/ClassDetailScreen';
