import type { UnitContext } from '../../../context.js';
import { InvalidFieldError } from '../../../errors/httpErrors.js';
import { toPage, type Page, type PageQuery } from '../../../http/pagination.js';
import { publishEvents } from '../../../live/events.js';
import { getClassRow } from '../../classes/index.js';
import type { EquivalentClass } from '../schemas.js';
import { deleteEquivalence, findCandidateClasses, insertEquivalence } from './equivalenceQueries.js';

export async function listEquivalentClasses(
  context: UnitContext,
  classId: string,
  query: PageQuery,
): Promise<Page<EquivalentClass>> {
  await getClassRow(context, classId);
  const classes = await findCandidateClasses(context, classId, query);
  return toPage(classes, query.limit, ({ searchName, id }) => [searchName, id]);
}

/** Applies in both directions. Removing it keeps the make-ups that are already booked. */
export async function setEquivalence(
  context: UnitContext,
  { id, otherClassId }: { id: string; otherClassId: string },
  isEquivalent: boolean,
): Promise<void> {
  await getClassRow(context, id);
  await getClassRow(context, otherClassId);
  if (id === otherClassId) {
    throw new InvalidFieldError('otherClassId', 'invalid', `otherClassId must differ from id ${id}`);
  }
  await (isEquivalent ? insertEquivalence : deleteEquivalence)(context, id, otherClassId);
  await publishEvents(
    context,
    [id, otherClassId].map((classId) => ({ type: 'schedule', unitId: context.unit.id, classId })),
  );
}
