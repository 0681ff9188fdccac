export { DocumentScreen as default } from '@/modules/documents/screens/DocumentScreen';
