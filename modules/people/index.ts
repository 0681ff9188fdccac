export { PersonForm } from './components/PersonForm';
export { PersonField, PersonPickerSheet, type PersonReference } from './components/PersonPicker';
export type { PersonInput } from './validation/personForm';
