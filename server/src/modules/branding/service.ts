import type { Context, UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { recordActivity } from '../activity/index.js';
import { deleteFiles, openFile, storeFile, type StoredFile } from '../files/index.js';
import { findBrandRow, findOwnBrandingRow, isLogoKey, upsertBrandingRow } from './queries.js';
import type { Branding, ServerInfo } from './schemas.js';

/** Raise it when older apps can no longer do their job against this server. */
const MINIMUM_APP_VERSION = '0.2.0';

interface Brand {
  name: string;
  logoUrl: string | null;
  privacyPolicyUrl: string;
}

/** The brand of `unitId`, or by default of the deployment. */
export async function getBrand(context: Context, unitId?: string): Promise<Brand> {
  const { PUBLIC_URL } = context.config;
  const row = await findBrandRow(context, unitId);
  return {
    name: row?.name ?? 'Cognate',
    logoUrl: row?.logoKey ? `${PUBLIC_URL}/logo?key=${row.logoKey}` : null,
    privacyPolicyUrl: row?.privacyPolicyUrl ?? `${PUBLIC_URL}/privacy`,
  };
}

export function getJoinUrl({ config }: Context): string {
  return `${config.PUBLIC_URL}/join`;
}

export async function getServerInfo(context: Context): Promise<ServerInfo> {
  return {
    ...(await getBrand(context)),
    minimumAppVersion: MINIMUM_APP_VERSION,
    appStoreUrl: context.config.APP_STORE_URL ?? null,
    playStoreUrl: context.config.PLAY_STORE_URL ?? null,
  };
}

export async function getBranding(context: UnitContext): Promise<Branding> {
  const ownRow = await findOwnBrandingRow(context);
  return {
    ...(await getBrand(context, context.unit.id)),
    hasOwnLogo: Boolean(ownRow?.logoKey),
    ownPrivacyPolicyUrl: ownRow?.privacyPolicyUrl ?? null,
    joinUrl: getJoinUrl(context),
  };
}

function recordBrandingActivity(context: UnitContext): Promise<void> {
  const { id, name } = context.unit;
  return recordActivity(context, {
    type: 'settings_updated',
    parameters: { name },
    entity: 'unit',
    entityId: id,
  });
}

export async function setPrivacyPolicyUrl(
  context: UnitContext,
  privacyPolicyUrl: string | null,
): Promise<Branding> {
  await upsertBrandingRow(context, { privacyPolicyUrl });
  await recordBrandingActivity(context);
  return getBranding(context);
}

/** A null `file` removes the unit's own logo. */
export async function setLogo(context: UnitContext, file: StoredFile | null): Promise<Branding> {
  const previousKey = (await findOwnBrandingRow(context))?.logoKey;
  await upsertBrandingRow(context, { logoKey: file && (await storeFile(context, file)) });
  if (previousKey) await deleteFiles(context, [previousKey]);
  await recordBrandingActivity(context);
  return getBranding(context);
}

/** A new logo has a new key, so clients and mail readers may cache the response. */
export async function openLogo(context: Context, key: string): Promise<FileResponse> {
  if (!(await isLogoKey(context, key))) throw new NotFoundError('logo', key);
  return {
    ...(await openFile(context, key)),
    headers: {
      'Cache-Control': 'public, max-age=31536000, immutable',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    },
  };
}
