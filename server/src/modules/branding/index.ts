export { composeMail } from './composeMail.js';
export { renderQrPoster } from './poster.js';
export { renderPage } from './renderPage.js';
export { getBrand } from './service.js';
