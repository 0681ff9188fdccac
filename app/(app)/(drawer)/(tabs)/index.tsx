export { HomeScreen as default } from '@/modules/composite/home/screens/HomeScreen';
