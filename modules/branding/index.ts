export { PrivacyPolicyButton } from './components/PrivacyPolicyButton';
export { SchoolLogo, UnitLogo } from './components/SchoolLogo';
