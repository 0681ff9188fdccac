export type { LeadRow } from './queries.js';
export { leadSchema, leadStageSchema } from './schemas.js';
export { getLead, getLeadRow, publishLeadChange, recordLeadActivity } from './service.js';
