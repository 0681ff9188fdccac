export { findLearners, linkLearners } from './learners/learnerQueries.js';
export { learnerInputSchema, MAX_LEARNER_COUNT, type Learner } from './learners/learnerSchemas.js';
export { addLearner, convertLeadsOfStudent, getLearner, updateLearner } from './learners/learnerService.js';
export type { LeadRow } from './queries.js';
export { leadSchema, leadStageSchema, lostReasonSchema } from './schemas.js';
export {
  convertLead,
  findOpenLead,
  getLead,
  getLeadRow,
  moveLead,
  publishLeadChange,
  recordLeadActivity,
  registerLead,
} from './service.js';
export {
  getCanonicalPhone,
  recordLeadMessage,
  recordStaffReply,
  registerSender,
  routeLeadMessage,
  setLeadOptOut,
  setLeadPhone,
} from './messageService.js';
export { getPhoneVariants } from './phoneVariants.js';
