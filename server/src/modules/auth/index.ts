export { sendPasswordLinkJob } from './jobs.js';
export { deleteExpiredPasswordTokens } from './passwordQueries.js';
export {
  consumePasswordLink,
  getPasswordLinkAccount,
  replacePasswordLink,
  revokeAccess,
  verifyCurrentPassword,
} from './passwordService.js';
export {
  changePasswordSchema,
  currentUserSchema,
  MAX_PASSWORD_LENGTH,
  roleSchema,
  setPasswordSchema,
  type ChangePasswordInput,
  type CurrentUser,
  type SetPasswordInput,
} from './schemas.js';
export { deleteExpiredSessions, findCredentials } from './sessionQueries.js';
export { getLoginRateLimitKey, toCurrentUser } from './sessionService.js';
