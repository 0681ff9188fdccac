export { SearchScreen as default } from '@/modules/dashboard/screens/SearchScreen';
