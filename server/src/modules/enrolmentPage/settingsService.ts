import type { UnitContext } from '../../context.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { getTranslator } from '../../i18n/translator.js';
import { recordActivity } from '../activity/index.js';
import { renderQrPoster } from '../branding/index.js';
import { updateSettingsRow } from '../units/index.js';
import { findListedClasses, isPageEnabled } from './queries.js';
import type { EnrolmentPage } from './schemas.js';

function getPageUrl({ config, unit }: UnitContext): string {
  return `${config.PUBLIC_URL}/enrol/${unit.id}`;
}

export async function getEnrolmentPage(context: UnitContext): Promise<EnrolmentPage> {
  return {
    isEnabled: await isPageEnabled(context, context.unit.id),
    url: getPageUrl(context),
    classCount: (await findListedClasses(context)).length,
  };
}

export async function setPageEnabled(context: UnitContext, isEnabled: boolean): Promise<EnrolmentPage> {
  const { id, name } = context.unit;
  await updateSettingsRow(context, { isEnrolmentPageEnabled: isEnabled });
  await recordActivity(context, {
    type: 'settings_updated',
    parameters: { name },
    entity: 'unit',
    entityId: id,
  });
  return getEnrolmentPage(context);
}

export function renderEnrolmentPoster(context: UnitContext): Promise<FileResponse> {
  const t = getTranslator(context.unit.language, 'enrolmentPage', 'poster');
  return renderQrPoster(context, { title: t('title'), instruction: t('scan'), url: getPageUrl(context) });
}
