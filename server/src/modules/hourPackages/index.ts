export { syncCancelRequest } from './requests/requestService.js';
export { releaseStudentPackages } from './settlementService.js';
