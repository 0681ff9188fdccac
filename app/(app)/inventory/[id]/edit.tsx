export { EditTitleScreen as default } from '@/modules/inventory/screens/EditTitleScreen';
