export { SearchScreen as default } from '@/modules/composite/dashboard/screens/SearchScreen';
