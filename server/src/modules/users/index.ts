export { disablePersonAccount, renameHolderAccount } from './service.js';
