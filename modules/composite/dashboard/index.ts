export { DashboardScreen } from './screens/DashboardScreen';
export { FrontDeskScreen } from './screens/FrontDeskScreen';
