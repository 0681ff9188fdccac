export { useHasPortalFinance, useLostAccessPurge } from './hooks/usePortalAccess';
export { PortalHomeScreen } from './screens/PortalHomeScreen';
