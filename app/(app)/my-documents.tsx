export { MyDocumentsScreen as default } from '@/modules/composite/portal/screens/MyDocumentsScreen';
