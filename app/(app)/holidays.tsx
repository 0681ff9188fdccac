export { HolidaysScreen as default } from '@/modules/classes/screens/HolidaysScreen';
