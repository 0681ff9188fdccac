export { ADULT_AGE } from './adultReviewService.js';
export type { NewContact, NewGuardian, PersonDetails } from './bulkQueries.js';
export { linkGuardiansInBulk, savePeopleInBulk } from './bulkService.js';
export { assertNoDuplicateGuardian, assertNoDuplicatePerson } from './duplicateService.js';
export { findStudentGuardians, type GuardianLink } from './familyQueries.js';
export {
  addStudentGuardian,
  getFamily,
  setDefaultPayer,
  unlinkGuardian,
  updateGuardianLink,
} from './familyService.js';
export { deleteGuardianRow } from './guardianQueries.js';
export {
  addGuardianSchema,
  familySchema,
  guardianRecordSchema,
  removeGuardianQuerySchema,
  studentGuardianSchema,
  updateGuardianLinkSchema,
  updateGuardianSchema,
  type AddGuardianInput,
  type GuardianRecord,
  type StudentGuardian,
  type UpdateGuardianInput,
  type UpdateGuardianLinkInput,
} from './guardianSchemas.js';
export { createGuardian, getGuardian, updateGuardianRecord } from './guardianService.js';
export { setPersonPhoto } from './photoService.js';
export {
  reactivateDepartedStudents,
  reactivatePausedStudent,
  replacePhone,
  selectVisiblePeople,
  setWhatsAppOptOut,
} from './queries.js';
export {
  contactInputSchema,
  createPersonSchema,
  deletePersonResultSchema,
  nullableRelationshipSchema,
  personKindSchema,
  personSchema,
  personStatusSchema,
  updatePersonSchema,
  type CreatePersonInput,
  type DeletePersonResult,
  type Person,
  type UpdatePersonInput,
} from './schemas.js';
export { matchPersonSearch } from './searchQueries.js';
export {
  archivePersonRecord,
  assertFinanceAccess,
  assertNotArchived,
  createPersonRecord,
  deletePersonRecord,
  getEditablePerson,
  getPerson,
  recordPersonActivity,
  restorePersonRecord,
  updatePersonRecord,
} from './service.js';
