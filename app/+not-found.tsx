export { NotFoundScreen as default } from '@/modules/composite/navigation/screens/NotFoundScreen';
