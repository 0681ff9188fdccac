import { z } from 'zod';
import type { RegisteredTemplate, WhatsAppTemplatesResult } from '../whatsAppSender.js';
import { requestGraphApi, type CloudApiOptions } from './graphRequest.js';

const PAGE_SIZE = 1000;
// An account holds at most 6,000 templates.
const MAX_PAGE_COUNT = 6;

const templateSchema = z
  .object({ name: z.string(), language: z.string(), status: z.string(), category: z.string() })
  .transform(({ language, ...template }) => ({ ...template, languageCode: language }));

const templatePageSchema = z.object({
  data: z.array(templateSchema),
  paging: z
    .object({ next: z.string(), cursors: z.object({ after: z.string() }) })
    .nullable()
    .catch(null),
});

export async function listTemplates(
  options: CloudApiOptions,
  businessAccountId: string,
): Promise<WhatsAppTemplatesResult> {
  const templates: RegisteredTemplate[] = [];
  const query = new URLSearchParams({ fields: 'name,language,status,category', limit: String(PAGE_SIZE) });
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const path = `${encodeURIComponent(businessAccountId)}/message_templates?${query}`;
    const result = await requestGraphApi(options, path, templatePageSchema);
    if ('failure' in result) return { listed: false, ...result.failure };
    templates.push(...result.body.data);
    if (!result.body.paging) break;
    query.set('after', result.body.paging.cursors.after);
  }
  return { listed: true, templates };
}
