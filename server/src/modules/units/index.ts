export {
  addToCreditBalances,
  buildNumberReservation,
  getUnitSettings,
  reserveNumbers,
  updateSettingsRow,
} from './queries.js';
export type { CreateUnitInput } from './schemas.js';
export { canEditWhatsAppNumber, getUnit, registerFranchisorUnit, registerUnit } from './service.js';
