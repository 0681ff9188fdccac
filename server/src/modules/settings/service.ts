import type { UnitContext } from '../../context.js';
import { validateMessageTemplate } from '../../values/messageTemplate.js';
import { recordActivity } from '../activity/index.js';
import { capOverdueRate, recordLockChange } from '../finance/index.js';
import { getUnitSettings, updateSettingsRow } from '../units/index.js';
import type { Settings, UpdateSettingsInput } from './schemas.js';

export async function getSettings(context: UnitContext): Promise<Settings> {
  const settings = await getUnitSettings(context);
  return {
    ...settings,
    lateFeePct: settings.lateFeePct === null ? null : Number(settings.lateFeePct),
    monthlyInterestPct: settings.monthlyInterestPct === null ? null : Number(settings.monthlyInterestPct),
    cancellationFeePct: settings.cancellationFeePct === null ? null : Number(settings.cancellationFeePct),
    passingGrade: Number(settings.passingGrade),
    minimumAttendancePct: Number(settings.minimumAttendancePct),
  };
}

/** Keeps each replaced rate as the maximum of the installments that were shown a fee at that rate. */
async function capReplacedRates(context: UnitContext, input: UpdateSettingsInput): Promise<void> {
  const settings = await getUnitSettings(context);
  for (const rate of ['lateFeePct', 'monthlyInterestPct'] as const) {
    const previousPct = Number(settings[rate]);
    const isReplaced = input[rate] !== undefined && input[rate] !== previousPct;
    if (isReplaced && previousPct > 0) await capOverdueRate(context, rate, String(previousPct));
  }
}

export async function updateSettings(context: UnitContext, input: UpdateSettingsInput): Promise<Settings> {
  for (const field of ['messageTemplate', 'overdueMessageTemplate'] as const) {
    if (input[field]) validateMessageTemplate(input[field], field);
  }
  if (input.lockedThrough !== undefined) await recordLockChange(context, input.lockedThrough);
  await capReplacedRates(context, input);
  await updateSettingsRow(context, input);
  await recordActivity(context, {
    type: 'settings_updated',
    parameters: { name: context.unit.name },
    entity: 'unit',
    entityId: context.unit.id,
  });
  return getSettings(context);
}
