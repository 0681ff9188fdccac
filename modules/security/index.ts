export { ResetTwoFactorSheet } from './components/ResetTwoFactorSheet';
export { CodeField } from './components/CodeField';
export { codeSchema } from './validation/reauthenticationForm';
