export { HolidaysScreen as default } from '@/modules/calendar/screens/HolidaysScreen';
