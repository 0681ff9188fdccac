export { PersonDetailScreen as default } from '@/modules/personDetail/screens/PersonDetailScreen';
