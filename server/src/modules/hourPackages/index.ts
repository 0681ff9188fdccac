export { requestCancellation, withdrawCancellation } from './requests/requestService.js';
export { releaseStudentPackages } from './settlementService.js';
