export { renameHolderAccounts } from './bulkQueries.js';
export { deleteExpiredEmailChanges } from './email/queries.js';
export { enqueueSecurityNotices } from './email/securityNotices.js';
export { requestEmailChange } from './email/service.js';
export { sendPasswordLinkJob } from './jobs.js';
export { findLoginByEmail, lockLogin, updateLogin } from './loginQueries.js';
export {
  createEmailTakenError,
  lockActorLogin,
  publishEndedSessions,
  revokeAccess,
  revokeLoginAccess,
  verifyCurrentPassword,
} from './loginService.js';
export { deleteExpiredPasswordTokens, deleteLoginTokens } from './passwordQueries.js';
export { replacePasswordLink } from './passwordService.js';
export {
  changePasswordSchema,
  currentPasswordSchema,
  currentUserSchema,
  roleSchema,
  type ChangePasswordInput,
  type CurrentUser,
} from './schemas.js';
export { deleteExpiredSessions } from './sessionQueries.js';
export { toCurrentUser } from './sessionService.js';
export { assertTwoFactorEnabled, resetSecondFactor } from './twoFactor/service.js';
export { insertUser, updateDisplayName, updateUserRow } from './userQueries.js';
