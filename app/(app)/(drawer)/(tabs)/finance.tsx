export { FinanceScreen as default } from '@/modules/finance/screens/FinanceScreen';
