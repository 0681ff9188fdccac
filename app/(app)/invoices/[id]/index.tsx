export { InvoiceScreen as default } from '@/modules/finance/screens/InvoiceScreen';
