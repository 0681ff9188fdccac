export { NotFoundScreen as default } from '@/modules/navigation/NotFoundScreen';
