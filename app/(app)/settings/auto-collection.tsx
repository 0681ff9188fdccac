export { AutoCollectionScreen as default } from '@/modules/finance/screens/AutoCollectionScreen';
