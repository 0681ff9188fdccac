export { SeatOfferScreen as default } from '@/modules/enrolments/screens/SeatOfferScreen';
