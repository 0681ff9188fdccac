export { usePrivacyActions } from './usePrivacyActions';
