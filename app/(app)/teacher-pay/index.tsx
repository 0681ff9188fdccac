export { PayrollScreen as default } from '@/modules/teacherPay/screens/PayrollScreen';
