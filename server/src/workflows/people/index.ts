export { addGuardian, updateStudentGuardian } from './guardianService.js';
export { applyStudentDeparture } from './service.js';
