export { queueDefaultContracts } from './contracts/defaultContractService.js';
export { findUnacceptedContracts } from './queries.js';
export { documentSchema, type Document } from './schemas.js';
export {
  attachDocument,
  attachDocuments,
  deleteCertificates,
  deleteStudentDocuments,
  getDocument,
  recordDocumentActivity,
  type NewDocument,
} from './service.js';
