export { getReminderTemplates } from './templateService.js';
