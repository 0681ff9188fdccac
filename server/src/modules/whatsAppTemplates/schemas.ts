import { z } from 'zod';

/** `missing`: Meta has no template of that name and language. `unknown`: Meta could not be asked. */
const templateStatusSchema = z
  .enum(['approved', 'pending', 'rejected', 'paused', 'disabled', 'missing', 'unknown'])
  .meta({ id: 'WhatsAppTemplateStatus' });
export type TemplateStatus = z.infer<typeof templateStatusSchema>;

const whatsAppTemplateSchema = z
  .object({
    purpose: z.enum(['due_reminder', 'overdue_reminder', 'staff_reply', 'notification']),
    /** A notification's topic, in the unit's language. */
    title: z.string().nullable(),
    name: z.string(),
    languageCode: z.string(),
    /** The body to register with Meta, with numbered parameters. */
    registrationText: z.string(),
    status: templateStatusSchema,
    /** Meta classed the template as marketing, which costs more and is delivered less often. */
    isMarketing: z.boolean(),
  })
  .meta({ id: 'WhatsAppTemplate' });
export type WhatsAppTemplate = z.infer<typeof whatsAppTemplateSchema>;

export const whatsAppTemplatesSchema = z
  .object({
    items: z.array(whatsAppTemplateSchema),
    /** Why every status is `unknown`, or null when Meta answered. */
    failureReason: z
      .enum(['not_configured', 'missing_account_id', 'account_fault', 'service_unavailable'])
      .nullable(),
  })
  .meta({ id: 'WhatsAppTemplates' });
export type WhatsAppTemplates = z.infer<typeof whatsAppTemplatesSchema>;
