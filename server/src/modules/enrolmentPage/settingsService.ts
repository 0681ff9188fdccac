import type { UnitContext } from '../../context.js';
import { recordActivity } from '../activity/index.js';
import { updateSettingsRow } from '../units/index.js';
import { findListedClasses, isPageEnabled } from './queries.js';
import type { EnrolmentPage } from './schemas.js';

export async function getEnrolmentPage(context: UnitContext): Promise<EnrolmentPage> {
  const { config, unit } = context;
  return {
    isEnabled: await isPageEnabled(context, unit.id),
    url: `${config.PUBLIC_URL}/enrol/${unit.id}`,
    classCount: (await findListedClasses(context)).length,
  };
}

export async function setPageEnabled(context: UnitContext, isEnabled: boolean): Promise<EnrolmentPage> {
  const { id, name } = context.unit;
  await updateSettingsRow(context, { isEnrolmentPageEnabled: isEnabled });
  await recordActivity(context, { type: 'settings_updated', parameters: { name }, entity: 'unit', entityId: id });
  return getEnrolmentPage(context);
}
