export { ClassMarginsScreen as default } from '@/modules/scorecard/screens/ClassMarginsScreen';
