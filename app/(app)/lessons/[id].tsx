export { RosterScreen as default } from '@/modules/attendance/screens/RosterScreen';
