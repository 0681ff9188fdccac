export { TemplatesScreen as default } from '@/modules/documents/screens/TemplatesScreen';
