export { GuardianLinkSheet } from './components/guardians/GuardianLinkSheet';
export { GuardianPickerSheet } from './components/guardians/GuardianPickerSheet';
export { RemoveGuardianSheet } from './components/guardians/RemoveGuardianSheet';
export { MoveInvoicesSwitch } from './components/MoveInvoicesSwitch';
export { PersonForm } from './components/PersonForm';
export { PersonPhoto } from './components/PersonPhoto';
export { PersonField, PersonPickerSheet, type PersonReference } from './components/PersonPicker';
export { usePhotoUpload } from './hooks/usePhotoUpload';
export type { PersonInput } from './validation/personForm';
