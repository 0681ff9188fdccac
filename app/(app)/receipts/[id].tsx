export { ReceiptScreen as default } from '@/modules/finance/screens/ReceiptScreen';
