export { renameHolderAccounts } from './bulkQueries.js';
export { sendPasswordLinkJob } from './jobs.js';
export { findLoginByEmail, lockLogin, updateLogin } from './loginQueries.js';
export {
  changeLoginEmail,
  createEmailTakenError,
  lockActorLogin,
  revokeAccess,
  revokeLoginAccess,
} from './loginService.js';
export { deleteExpiredPasswordTokens } from './passwordQueries.js';
export { replacePasswordLink, verifyCurrentPassword } from './passwordService.js';
export {
  changePasswordSchema,
  currentUserSchema,
  MAX_PASSWORD_LENGTH,
  roleSchema,
  type ChangePasswordInput,
  type CurrentUser,
} from './schemas.js';
export { deleteExpiredSessions } from './sessionQueries.js';
export { toCurrentUser } from './sessionService.js';
export { insertUser, updateDisplayName, updateUserRow } from './userQueries.js';
