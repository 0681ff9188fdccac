export { ReceiveMaterialsScreen as default } from '@/modules/inventory/screens/ReceiveMaterialsScreen';
