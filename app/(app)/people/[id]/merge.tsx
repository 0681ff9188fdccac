export { MergePeopleScreen as default } from '@/modules/merge/screens/MergeScreen';
