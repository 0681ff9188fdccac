export { PayMonthScreen as default } from '@/modules/teacherPay/screens/PayMonthScreen';
