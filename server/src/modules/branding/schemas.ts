import { z } from 'zod';

const brandShape = {
  logoUrl: z.string().nullable(),
  privacyPolicyUrl: z.string().describe("The school's own policy, or else the server's default notice"),
};

export const serverInfoSchema = z
  .object({
    name: z.string(),
    minimumAppVersion: z.string(),
    ...brandShape,
    appStoreUrl: z.string().nullable(),
    playStoreUrl: z.string().nullable(),
  })
  .meta({ id: 'ServerInfo' });
export type ServerInfo = z.infer<typeof serverInfoSchema>;

export const brandingSchema = z
  .object({
    ...brandShape,
    hasOwnLogo: z.boolean(),
    ownPrivacyPolicyUrl: z.string().nullable(),
    joinUrl: z.string().describe('A page that opens this server in the app, and links to the stores'),
  })
  .meta({ id: 'Branding' });
export type Branding = z.infer<typeof brandingSchema>;

export const updateBrandingSchema = z.object({
  ownPrivacyPolicyUrl: z
    .url({ protocol: /^https$/, normalize: true })
    .max(2000)
    .nullable(),
});
