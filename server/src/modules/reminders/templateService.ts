import type { UnitContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import { messageTags, toRegistrationText, validateMessageTemplate } from '../../values/messageTemplate.js';
import { toTemplateLanguageCode } from '../messaging/index.js';
import { getUnitSettings } from '../units/index.js';
import { renderReminder } from './reminderContent.js';
import type { ReminderTemplates, TemplatePreview } from './schemas.js';

const sampleDebt = { payerName: 'Maria Silva', studentName: 'Lucas Silva', amountDue: '300' };

export async function getReminderTemplates(context: UnitContext): Promise<ReminderTemplates> {
  const settings = await getUnitSettings(context);
  const t = getTranslator(context.unit.language, 'reminders');
  const { due, overdue } = t('defaultTemplates', { returnObjects: true });
  return {
    due: {
      name: settings.messageTemplateName,
      template: settings.messageTemplate ?? due,
      defaultTemplate: due,
    },
    overdue: {
      name: settings.overdueMessageTemplateName,
      template: settings.overdueMessageTemplate ?? overdue,
      defaultTemplate: overdue,
    },
    languageCode: toTemplateLanguageCode(context.unit.language),
    tags: [...messageTags],
  };
}

/** Fills `template` with sample values. */
export function previewTemplate({ unit, today }: UnitContext, template: string): TemplatePreview {
  validateMessageTemplate(template, 'template');
  const { text } = renderReminder(unit, template, { ...sampleDebt, dueDate: today });
  return { text, registrationText: toRegistrationText(template) };
}
