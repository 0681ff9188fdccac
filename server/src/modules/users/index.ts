export { copyAccount } from './accountCopyService.js';
export { inviteUser } from './invitationService.js';
export { disablePersonAccount, renameHolderAccount, restorePersonAccount } from './service.js';
