import type { UnitContext } from '../../context.js';
import { InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { parsePhone } from '../../values/phone.js';
import { findGuardians, insertGuardian, updateGuardianRow } from './guardianQueries.js';
import type { Guardian, GuardianInput, GuardianQuery } from './schemas.js';

export async function listGuardians(context: UnitContext, query: GuardianQuery): Promise<Page<Guardian>> {
  const guardians = await findGuardians(context, query);
  return toPage(guardians, query.limit, (guardian) => [guardian.searchName, guardian.id]);
}

async function createGuardian(context: UnitContext, { fullName, ...values }: GuardianInput): Promise<string> {
  if (!fullName) {
    throw new InvalidFieldError('guardian.fullName', 'required', 'guardian needs fullName when it has no id');
  }
  return (await insertGuardian(context, { ...values, fullName })).id;
}

/** Creates or updates a guardian and returns its id. */
export async function saveGuardian(context: UnitContext, input: GuardianInput): Promise<string> {
  const values = { ...input, phone: parsePhone(input.phone, context.unit.countryCode, 'guardian.phone') };
  if (!input.id) return createGuardian(context, values);
  const guardian = await updateGuardianRow(context, input.id, values);
  if (!guardian) throw new NotFoundError('guardian', input.id);
  return guardian.id;
}
