export { listBalancesDue } from './balanceService.js';
export type { BalanceDue } from './schemas.js';
