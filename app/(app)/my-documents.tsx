export { MyDocumentsScreen as default } from '@/modules/documents/screens/MyDocumentsScreen';
