export { leaveAllClasses } from './leavingService.js';
export {
  applyPauseBilling,
  isInPause,
  revertPauseBilling,
  type BillingEffect,
  type PauseTerms,
} from './pauseBillingService.js';
export { findTransferChain, findTransferTarget } from './queries.js';
export { runWithResettlement } from './settlementService.js';
