export { disablePersonAccount, renameHolderAccount, restorePersonAccount } from './service.js';
