export { ChangeEmailSheet } from './components/ChangeEmailSheet';
export { HolderAccount } from './components/HolderAccount';
export { RenameSheet } from './components/RenameSheet';
export { UnitAdmins } from './components/UnitAdmins';
export { openInvitation } from './openInvitation';
