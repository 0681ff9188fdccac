export { EditClassScreen as default } from '@/modules/classes/screens/EditClassScreen';
