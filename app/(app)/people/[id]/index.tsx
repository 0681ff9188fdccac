export { PersonDetailScreen as default } from '@/modules/composite/personRecord/screens/PersonDetailScreen';
