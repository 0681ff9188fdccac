export type { NewContact, NewGuardian, NewStudent } from './bulkQueries.js';
export { createStudentsInBulk } from './bulkService.js';
export { reactivateDepartedStudents, selectVisiblePeople, setDefaultPayer } from './queries.js';
export {
  createPersonSchema,
  deletePersonResultSchema,
  personKindSchema,
  personSchema,
  updatePersonSchema,
  type CreatePersonInput,
  type DeletePersonResult,
  type Person,
  type UpdatePersonInput,
} from './schemas.js';
export {
  assertNotArchived,
  createPersonRecord,
  deletePersonRecord,
  getPerson,
  optOutOfWhatsApp,
  recordPersonActivity,
  updatePersonRecord,
} from './service.js';
