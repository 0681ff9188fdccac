export { deleteMaterialRows, homeworkFiles } from './queries.js';
export { classMaterialSummarySchema, courseworkQuerySchema } from './schemas.js';
export { publishCourseworkChange, shareFile } from './service.js';
