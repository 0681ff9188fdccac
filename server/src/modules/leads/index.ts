export { leadStageSchema } from './schemas.js';
