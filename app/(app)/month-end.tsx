export { MonthEndScreen as default } from '@/modules/finance/screens/MonthEndScreen';
