export { createClassWithCourse } from './service.js';
