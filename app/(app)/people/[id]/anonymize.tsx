export { AnonymizePersonScreen as default } from '@/modules/privacy/screens/AnonymizeScreen';
