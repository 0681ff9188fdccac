export { withdrawContractRequests } from './acceptance/notificationService.js';
export { queueDefaultContracts } from './contracts/defaultContractService.js';
export { isDefaultContractUnaccepted } from './contracts/enrolmentChangeService.js';
export { documentSchema, type Document } from './schemas.js';
export {
  attachDocument,
  attachDocuments,
  deleteResultDocuments,
  deleteStudentDocuments,
  getDocument,
  listUnacceptedContracts,
  recordDocumentActivity,
  type NewDocument,
} from './service.js';
