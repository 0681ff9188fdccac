export { queueDefaultContracts } from './contracts/defaultContractService.js';
export { attachDocuments, deleteCertificates, deleteStudentDocuments, type NewDocument } from './service.js';
