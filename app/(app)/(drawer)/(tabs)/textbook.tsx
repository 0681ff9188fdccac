export { TextbookScreen as default } from '@/modules/inventory/screens/TextbookScreen';
