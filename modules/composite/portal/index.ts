export { PortalHomeScreen } from './screens/PortalHomeScreen';
