export { UnsettledInvoicesScreen as default } from '@/modules/finance/screens/UnsettledInvoicesScreen';
