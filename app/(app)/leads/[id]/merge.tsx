export { MergeLeadsScreen as default } from '@/modules/merge/screens/MergeScreen';
