export { AnonymizeScreen as default } from '@/modules/privacy/screens/AnonymizeScreen';
