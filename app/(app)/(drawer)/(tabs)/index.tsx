export { HomeScreen as default } from '@/modules/home/HomeScreen';
