export { MergeTagsScreen as default } from '@/modules/documents/screens/MergeTagsScreen';
