export { composeMail } from './composeMail.js';
export { renderPage } from './renderPage.js';
export { getBrand } from './service.js';
