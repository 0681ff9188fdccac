export { TemplateScreen as default } from '@/modules/documents/screens/TemplateScreen';
