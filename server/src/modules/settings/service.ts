import type { UnitContext } from '../../context.js';
import { validateMessageTemplate } from '../../values/messageTemplate.js';
import { normalizeAmount } from '../../values/money.js';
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

/** Limits the installments that were shown a fee to the lowest rate that they have had. A cleared rate is zero. */
async function capReplacedRates(context: UnitContext, input: UpdateSettingsInput): Promise<void> {
  const settings = await getUnitSettings(context);
  for (const rate of ['lateFeePct', 'monthlyInterestPct'] as const) {
    const previousPct = Number(settings[rate]);
    const isReplaced = input[rate] !== undefined && input[rate] !== previousPct;
    if (!isReplaced || previousPct === 0) continue;
    await capOverdueRate(context, rate, String(Math.min(previousPct, input[rate] ?? 0)));
  }
}

export async function updateSettings(context: UnitContext, input: UpdateSettingsInput): Promise<Settings> {
  for (const field of ['messageTemplate', 'overdueMessageTemplate'] as const) {
    if (input[field]) validateMessageTemplate(input[field], field);
  }
  if (input.lockedThrough !== undefined) await recordLockChange(context, input.lockedThrough);
  await capReplacedRates(context, input);
  const enrolmentFee =
    input.enrolmentFee && normalizeAmount(input.enrolmentFee, context.unit.currency, 'enrolmentFee');
  await updateSettingsRow(context, { ...input, enrolmentFee });
  await recordActivity(context, {
    type: 'settings_updated',
    parameters: { name: context.unit.name },
    entity: 'unit',
    entityId: context.unit.id,
  });
  return getSettings(context);
}
