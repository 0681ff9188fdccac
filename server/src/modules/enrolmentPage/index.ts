export { getRequestTaskKey } from './requestService.js';
