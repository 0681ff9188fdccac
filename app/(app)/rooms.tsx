export { RoomsScreen as default } from '@/modules/classes/screens/RoomsScreen';
