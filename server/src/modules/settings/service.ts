import type { UnitContext } from '../../context.js';
import { validateMessageTemplate } from '../../values/messageTemplate.js';
import { recordActivity } from '../activity/index.js';
import { getUnitSettings, updateSettingsRow } from '../units/index.js';
import type { Settings, UpdateSettingsInput } from './schemas.js';

export async function getSettings(context: UnitContext): Promise<Settings> {
  const settings = await getUnitSettings(context);
  return {
    ...settings,
    lateFeePct: settings.lateFeePct === null ? null : Number(settings.lateFeePct),
    passingGrade: Number(settings.passingGrade),
    minimumAttendancePct: Number(settings.minimumAttendancePct),
  };
}

export async function updateSettings(context: UnitContext, input: UpdateSettingsInput): Promise<Settings> {
  for (const field of ['messageTemplate', 'overdueMessageTemplate'] as const) {
    if (input[field]) validateMessageTemplate(input[field], field);
  }
  await updateSettingsRow(context, input);
  await recordActivity(context, {
    type: 'settings_updated',
    parameters: { name: context.unit.name },
    entity: 'unit',
    entityId: context.unit.id,
  });
  return getSettings(context);
}
