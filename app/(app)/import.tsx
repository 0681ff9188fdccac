export { ImportScreen as default } from '@/modules/imports/screens/ImportScreen';
