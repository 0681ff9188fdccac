import { hasPermission } from '../../../access/roles.js';
import type { UnitContext } from '../../../context.js';
import { ConflictError } from '../../../errors/httpErrors.js';
import { toPage, type Page } from '../../../http/pagination.js';
import type { Absence, AbsenceKey, AbsenceQuery } from '../schemas.js';
import { findAbsences, type AbsenceRow } from './absenceQueries.js';

/** Staff can grant a make-up that was not earned, has expired or was missed. */
export function listAbsenceActions({ actor }: UnitContext, absence: AbsenceRow): Absence['allowedActions'] {
  const isStaff = hasPermission(actor, 'makeUps.grant');
  const { makeUpStatus } = absence;
  if (makeUpStatus === 'booked') return isStaff || absence.isMakeUpUpcoming ? ['cancelMakeUp'] : [];
  const isBookable = isStaff ? makeUpStatus !== 'attended' : makeUpStatus === 'available';
  return isBookable && absence.canMakeUp ? ['bookMakeUp'] : [];
}

/** Staff who name a student also get the absences that nobody reported. */
export async function listAbsences(context: UnitContext, query: AbsenceQuery): Promise<Page<Absence>> {
  const includesUnreported = Boolean(query.studentId) && hasPermission(context.actor, 'makeUps.grant');
  const rows = await findAbsences(context, query, includesUnreported);
  const absences = rows.map((row) => ({ ...row, allowedActions: listAbsenceActions(context, row) }));
  return toPage(absences, query.limit, (row) => [row.date, row.start, row.lessonId, row.studentId]);
}

export async function getAbsence(context: UnitContext, key: AbsenceKey): Promise<AbsenceRow> {
  const [absence] = await findAbsences(context, { ...key, limit: 1 }, true);
  if (absence) return absence;
  throw new ConflictError(
    'make_up_not_applicable',
    `studentId ${key.studentId} has no absence to make up in missedLessonId ${key.lessonId}`,
  );
}
