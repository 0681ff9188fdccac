export { queueDefaultContracts } from './contracts/defaultContractService.js';
export { findUnacceptedContracts } from './queries.js';
export { attachDocuments, deleteCertificates, deleteStudentDocuments, type NewDocument } from './service.js';
