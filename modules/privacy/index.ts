export { useAnonymizeAction, usePrivacyActions } from './usePrivacyActions';
