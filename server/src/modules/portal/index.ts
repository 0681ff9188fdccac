export { listBalancesDue } from './balanceService.js';
export { matchFamilyMakeUp, selectFamilyStudentIds } from './homeQueries.js';
export type { BalanceDue } from './schemas.js';
