export { deleteExpiredDataExports, deleteUnitDataExport } from './queries.js';
