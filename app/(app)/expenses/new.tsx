export { NewExpenseScreen as default } from '@/modules/finance/screens/NewExpenseScreen';
