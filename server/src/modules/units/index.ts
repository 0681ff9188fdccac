export {
  addToCreditBalances,
  buildNumberReservation,
  getUnitSettings,
  reserveNumbers,
  updateSettingsRow,
} from './queries.js';
export type { CreateUnitInput } from './schemas.js';
export { canEditWhatsAppNumber, getUnit, registerFranchisorUnit, registerUnit } from './service.js';
export type { UnitTargets } from './targets/targetSchemas.js';
export { canSetTargets, loadTargets } from './targets/targetService.js';
export { currencySchema } from './schemas.js';
