export { NewInvoiceScreen as default } from '@/modules/finance/screens/NewInvoiceScreen';
