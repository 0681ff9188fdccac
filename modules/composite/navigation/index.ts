export { useSignOut } from './hooks/useSignOut';
export { audiences } from './screenAccess';
