export { addGuardian, updateStudentGuardian } from './guardianService.js';
