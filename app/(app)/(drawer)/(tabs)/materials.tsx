export { PortalMaterialsScreen as default } from '@/modules/composite/portal/screens/PortalMaterialsScreen';
