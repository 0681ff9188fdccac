export { deleteMaterialRows, homeworkFiles } from './queries.js';
export { classMaterialSummarySchema, courseworkQuerySchema, type CourseworkQuery } from './schemas.js';
export { publishCourseworkChange, shareFile } from './service.js';
