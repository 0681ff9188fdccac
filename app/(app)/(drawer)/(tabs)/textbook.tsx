export { TextbookScreen as default } from '@/modules/composite/portal/screens/TextbookScreen';
