export { invoiceAgreedCourse } from './service.js';
