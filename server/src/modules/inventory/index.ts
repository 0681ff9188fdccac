export { issueMaterials, selectCopies } from './issueService.js';
export { issueChargeExpression } from './queries.js';
export {
  expectedMaterialAmountsSchema,
  materialFormatSchema,
  materialTransactionSchema,
  MAX_COPY_COUNT,
  textbookUrlSchema,
  type MaterialTransaction,
} from './schemas.js';
export { addOrderedCopies, listMaterialTransactions } from './service.js';
export { releaseReservations } from './statusService.js';
export { matchCatalogueItem } from './titleQueries.js';
