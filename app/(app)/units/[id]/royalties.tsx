export { RoyaltiesScreen as default } from '@/modules/royalties/screens/RoyaltiesScreen';
