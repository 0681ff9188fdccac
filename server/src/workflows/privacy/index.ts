export {
  getReferenceColumns,
  personalTables,
  type PersonalTable,
  type ReferenceTarget,
} from './personalTables.js';
