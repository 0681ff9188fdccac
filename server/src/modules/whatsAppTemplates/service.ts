import type { RequestContext } from '../../context.js';
import type { RegisteredTemplate } from '../../integrations/whatsAppSender.js';
import { toRegistrationText } from '../../values/messageTemplate.js';
import { getReplyOpenerTemplate, type TemplateDefinition } from '../messaging/index.js';
import { listUnitNotificationTemplates } from '../notifications/index.js';
import { getReminderTemplates } from '../reminders/index.js';
import { getUnit } from '../units/index.js';
import type { TemplateStatus, WhatsAppTemplate, WhatsAppTemplates } from './schemas.js';

type RequiredTemplate = TemplateDefinition & Pick<WhatsAppTemplate, 'purpose'> & { title?: string };

type Registrations =
  | { templates: RegisteredTemplate[]; failureReason: null }
  | { templates: null; failureReason: WhatsAppTemplates['failureReason'] };

const statusByMetaStatus = new Map<string, TemplateStatus>([
  ['APPROVED', 'approved'],
  ['PENDING', 'pending'],
  ['IN_APPEAL', 'pending'],
  ['REJECTED', 'rejected'],
  ['PAUSED', 'paused'],
  ['PENDING_DELETION', 'missing'],
  ['DELETED', 'missing'],
]);

async function listRequiredTemplates(context: RequestContext): Promise<RequiredTemplate[]> {
  const { language } = context.unit;
  const { due, overdue, languageCode } = await getReminderTemplates(context);
  return [
    { purpose: 'due_reminder', name: due.name, wording: due.template, languageCode },
    { purpose: 'overdue_reminder', name: overdue.name, wording: overdue.template, languageCode },
    { purpose: 'staff_reply', ...getReplyOpenerTemplate(language) },
    ...(await listUnitNotificationTemplates(context)).map((template) => ({
      ...template,
      purpose: 'notification' as const,
    })),
  ];
}

async function fetchRegistrations(context: RequestContext): Promise<Registrations> {
  const sender = context.adapters.whatsAppSender;
  if (!sender) return { templates: null, failureReason: 'not_configured' };
  const { whatsappBusinessAccountId } = await getUnit(context, context.unit.id);
  if (!whatsappBusinessAccountId) return { templates: null, failureReason: 'missing_account_id' };

  const result = await sender.listTemplates(whatsappBusinessAccountId);
  if (result.listed) return { templates: result.templates, failureReason: null };
  const { reason, errorCode } = result;
  context.logger.warn({ reason, errorCode, unitId: context.unit.id }, 'whatsAppSender.listTemplates failed');
  return { templates: null, failureReason: reason === 'service_unavailable' ? reason : 'account_fault' };
}

function getStatus(registration: RegisteredTemplate | undefined): TemplateStatus {
  if (!registration) return 'missing';
  return statusByMetaStatus.get(registration.status) ?? 'disabled';
}

/** Every template that the unit's messages use, with its current state at Meta. */
export async function listWhatsAppTemplates(context: RequestContext): Promise<WhatsAppTemplates> {
  const { templates, failureReason } = await fetchRegistrations(context);
  const items = (await listRequiredTemplates(context)).map(({ wording, ...template }) => {
    const registration = templates?.find(
      ({ name, languageCode }) => name === template.name && languageCode === template.languageCode,
    );
    return {
      ...template,
      title: template.title ?? null,
      registrationText: toRegistrationText(wording),
      status: templates ? getStatus(registration) : ('unknown' as const),
      isMarketing: registration?.category === 'MARKETING',
    };
  });
  return { items, failureReason };
}
