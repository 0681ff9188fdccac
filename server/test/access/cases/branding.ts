import { createPngFile, uploadTestLogo } from '../../factories/branding.js';
import type { AccessCases } from '../accessFixture.js';

export const accessCases: AccessCases = {
  getBranding: async ({ admin }) => ({
    privateIds: [(await uploadTestLogo(admin)).logoUrl],
    sharedWith: 'unit',
  }),
  updateBranding: () => ({
    body: { ownPrivacyPolicyUrl: 'https://example.com/privacy' },
    sharedWith: 'network',
  }),
  uploadLogo: () => ({ file: createPngFile(), sharedWith: 'network' }),
  deleteLogo: () => ({ sharedWith: 'network' }),
  downloadPoster: () => ({ sharedWith: 'network' }),
  createPrivacyRequest: () => ({ body: { kind: 'export' }, sharedWith: 'network' }),
};
