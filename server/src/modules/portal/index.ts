export { listBalancesDue } from './balanceService.js';
export { selectFamilyStudentIds } from './homeQueries.js';
export type { BalanceDue } from './schemas.js';
