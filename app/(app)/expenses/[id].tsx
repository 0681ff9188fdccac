export { EditExpenseScreen as default } from '@/modules/finance/screens/EditExpenseScreen';
