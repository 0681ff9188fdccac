export { matchAwaitingFranchisor } from './queries.js';
export { MAX_CLASS_BOOK_COUNT } from './catalogue/catalogueSchemas.js';
export { getCatalogueItems } from './catalogue/catalogueService.js';
export { addClassBooks } from './catalogue/classBookQueries.js';
export { insertCreditTransactions, lockCreditAccounts } from './credit/creditQueries.js';
