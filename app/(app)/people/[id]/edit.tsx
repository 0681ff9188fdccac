export { EditPersonScreen as default } from '@/modules/people/screens/EditPersonScreen';
