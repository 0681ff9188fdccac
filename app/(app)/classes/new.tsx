export { NewClassScreen as default } from '@/modules/classes/screens/NewClassScreen';
