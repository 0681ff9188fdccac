export { EditPersonScreen as default } from '@/modules/composite/personRecord/screens/EditPersonScreen';
