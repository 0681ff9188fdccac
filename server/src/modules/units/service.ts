import { tzOffset } from '@date-fns/tz';
import { hasPermission } from '../../access/roles.js';
import { toUnitContext } from '../../access/unitContext.js';
import type { Context, RequestContext } from '../../context.js';
import { isUniqueViolation } from '../../database/constraintErrors.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { getDefaultLanguage } from '../../values/language.js';
import { formatAmount } from '../../values/money.js';
import { parsePhone } from '../../values/phone.js';
import { recordActivity } from '../activity/index.js';
import {
  findSchoolUnits,
  findUnit,
  lockUnitRow,
  setParentOfAllUnits,
  updateUnitRow,
} from './networkQueries.js';
import { insertUnit } from './queries.js';
import type { CreateUnitInput, Unit, UnitQuery, UnitSummary, UpdateUnitInput } from './schemas.js';
import { resolveTimeZone } from './timeZones.js';

function toUnitSummary<TRow extends Omit<UnitSummary, 'utcOffsetMinutes'>>(
  row: TRow,
  now: Date,
): TRow & UnitSummary {
  return {
    ...row,
    creditBalance: formatAmount(row.creditBalance, row.currency),
    utcOffsetMinutes: tzOffset(row.timeZone, now),
  };
}

function rethrowWhatsAppConflict(error: unknown): never {
  if (!isUniqueViolation(error)) throw error;
  throw new ConflictError('whatsapp_number_taken', 'whatsappPhoneNumberId belongs to another unit');
}

function recordUnitActivity(
  context: RequestContext,
  type: 'unit_created' | 'unit_updated',
  unit: Unit,
): Promise<void> {
  return recordActivity(toUnitContext(context, unit), {
    type,
    parameters: { name: unit.name },
    entity: 'unit',
    entityId: unit.id,
  });
}

export async function listUnits(context: RequestContext, query: UnitQuery): Promise<Page<UnitSummary>> {
  const units = (await findSchoolUnits(context, query)).map((row) => toUnitSummary(row, context.now));
  return toPage(units, query.limit, (unit) => [unit.searchName, unit.id]);
}

export async function getUnit(context: RequestContext, id: string): Promise<Unit> {
  const row = await findUnit(context, id);
  if (!row) throw new NotFoundError('unit', id);
  return toUnitSummary(row, context.now);
}

/** Returns the new unit's id. With a null `parentUnitId` the unit belongs to no network. */
export async function registerUnit(
  context: Context,
  input: CreateUnitInput,
  parentUnitId: string | null,
): Promise<string> {
  const { id } = await insertUnit(context, {
    ...input,
    parentUnitId,
    timeZone: await resolveTimeZone(context, input.timeZone),
    language: input.language ?? getDefaultLanguage(input.countryCode),
    phone: parsePhone(input.phone, input.countryCode),
    createdAt: context.now,
  }).catch(rethrowWhatsAppConflict);
  return id;
}

/** Creates the franchisor's unit as the parent of every existing unit, and returns its id. */
export async function registerFranchisorUnit(context: Context, input: CreateUnitInput): Promise<string> {
  const id = await registerUnit(context, input, null);
  await setParentOfAllUnits(context, id);
  return id;
}

export async function createUnit(context: RequestContext, input: CreateUnitInput): Promise<Unit> {
  const unit = await getUnit(context, await registerUnit(context, input, context.actor.unitId));
  await recordUnitActivity(context, 'unit_created', unit);
  return unit;
}

/** In a network only the franchisor may, because the id decides which unit receives a number's messages. */
export function canEditWhatsAppNumber({ actor, unit }: RequestContext): boolean {
  return hasPermission(actor, 'network.manage') || unit.parentUnitId === null;
}

export async function updateUnit(context: RequestContext, id: string, input: UpdateUnitInput): Promise<Unit> {
  await lockUnitRow(context);
  const { currency, countryCode, isCurrencyLocked, ...previousUnit } = await getUnit(context, id);
  const isNumberChanged = (['whatsappPhoneNumberId', 'whatsappBusinessAccountId'] as const).some(
    (field) => input[field] !== undefined && input[field] !== previousUnit[field],
  );
  if (isNumberChanged && !canEditWhatsAppNumber(context)) {
    throw new ForbiddenError('only the franchisor sets the WhatsApp ids of a unit in a network');
  }
  if (isCurrencyLocked && input.currency && input.currency !== currency) {
    throw new ConflictError('currency_locked', `unit ${id} has money records in ${currency}`, { currency });
  }
  const phone = parsePhone(input.phone, input.countryCode ?? countryCode);
  const timeZone = input.timeZone && (await resolveTimeZone(context, input.timeZone));
  await updateUnitRow(context, id, { ...input, phone, timeZone }).catch(rethrowWhatsAppConflict);
  const unit = await getUnit(context, id);
  await recordUnitActivity(context, 'unit_updated', unit);
  return unit;
}
