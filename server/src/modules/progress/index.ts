export { toProgressTerm } from './progressService.js';
export { selectTerms } from './queries.js';
export { defineProgressReport } from './reportPdf.js';
