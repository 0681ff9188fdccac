export { DocumentList } from './components/DocumentList';
export { ContractAction, StudentDocumentsTab } from './components/StudentDocuments';
