export { ChangeEmailSheet } from './components/ChangeEmailSheet';
export { PersonUsers } from './components/PersonUsers';
export { RenameSheet } from './components/RenameSheet';
export { UnitAdmins } from './components/UnitAdmins';
