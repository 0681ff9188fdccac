import type { UnitContext } from '../../context.js';
import { publishEvents, type LiveEvent } from '../../live/events.js';
import type { MakeUpGuest } from './makeUpQueries.js';
import type { GuestRow } from './queries.js';

/** Refreshes each guest's lead and roster. */
export function publishGuestChanges(
  context: UnitContext,
  guests: Pick<GuestRow, 'leadId' | 'classId'>[],
): Promise<void> {
  const unitId = context.unit.id;
  const events = guests.flatMap(({ leadId, classId }): LiveEvent[] => {
    const leadEvent: LiveEvent = { type: 'lead', unitId, leadId };
    if (!classId) return [leadEvent];
    return [leadEvent, { type: 'schedule', unitId, classId, permission: 'attendance.record' }];
  });
  return publishEvents(context, events);
}

/** Refreshes each student's absences and percentages, and the host's roster. */
export function publishMakeUpChanges(context: UnitContext, guests: MakeUpGuest[]): Promise<void> {
  const unitId = context.unit.id;
  const events = guests.flatMap(({ studentId, classId, missedClassId, missedLessonId }): LiveEvent[] => {
    const studentEvent: LiveEvent = {
      type: 'attendance',
      unitId,
      studentId,
      classId: missedClassId,
      lessonId: missedLessonId,
    };
    if (!classId) return [studentEvent];
    return [studentEvent, { type: 'schedule', unitId, classId, permission: 'attendance.record' }];
  });
  return publishEvents(context, events);
}
