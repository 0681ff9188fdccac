export { PortalMaterialsScreen as default } from '@/modules/inventory/screens/PortalMaterialsScreen';
