export { DocumentList } from './components/DocumentList';
export { ContractAction, StudentDocumentsTab } from './components/StudentDocuments';
export { ContractsToAccept } from './components/acceptance/ContractsToAccept';
export { RemindButton } from './components/acceptance/RemindButton';
