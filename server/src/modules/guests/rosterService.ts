import { hasPermission } from '../../access/roles.js';
import type { UnitContext } from '../../context.js';
import { publishGuestChanges, publishMakeUpChanges } from './events.js';
import { getLessonEnd, raiseFollowUpTasks, withdrawFollowUpTasks } from './followUpService.js';
import { findLessonMakeUps } from './makeUpQueries.js';
import { selectGuests, updateGuestRows, type GuestRow } from './queries.js';
import { updateGuestMarks, updateSuggestedLevels, type RosterGuestRow } from './rosterQueries.js';
import type { GuestAction, GuestRecords, RosterGuest } from './schemas.js';

/** A marked guest is history: a no-show gets a new booking. */
export function listGuestActions({ actor }: UnitContext, { mark }: Pick<GuestRow, 'mark'>): GuestAction[] {
  return hasPermission(actor, 'leads.manage') && !mark ? ['move', 'cancel'] : [];
}

function listMakeUpActions({ actor }: UnitContext, { mark }: RosterGuestRow): GuestAction[] {
  return hasPermission(actor, 'makeUps.grant') && !mark ? ['cancel'] : [];
}

export function toRosterGuest(context: UnitContext, guest: RosterGuestRow): RosterGuest {
  return {
    ...guest,
    leadId: hasPermission(context.actor, 'leads.manage') ? guest.leadId : null,
    allowedActions: (guest.kind === 'trial' ? listGuestActions : listMakeUpActions)(context, guest),
  };
}

function findLessonGuests(context: UnitContext, lessonId: string): Promise<GuestRow[]> {
  return selectGuests(context).where('lessonGuests.lessonId', '=', lessonId).execute();
}

async function reportOutcomes(context: UnitContext, guests: GuestRow[]): Promise<void> {
  const hasOutcome = (guest: GuestRow): boolean => guest.mark !== null || getLessonEnd(guest) <= context.now;
  await raiseFollowUpTasks(context, guests.filter(hasOutcome));
  await withdrawFollowUpTasks(
    context,
    guests.filter((guest) => guest.isFollowedUp && !hasOutcome(guest)),
  );
  await publishGuestChanges(context, guests);
}

/** The caller has locked the lesson. Returns the ids in `records` that are not its guests. */
export async function saveGuestRecords(
  context: UnitContext,
  lessonId: string,
  { guestMarks = [], suggestedLevels = [] }: GuestRecords,
): Promise<string[]> {
  const requestedIds = new Set([...guestMarks, ...suggestedLevels].map(({ guestId }) => guestId));
  if (requestedIds.size === 0) return [];
  if (guestMarks.length > 0) await updateGuestMarks(context, lessonId, guestMarks);
  if (suggestedLevels.length > 0) await updateSuggestedLevels(context, lessonId, suggestedLevels);
  const guests = (await findLessonGuests(context, lessonId)).filter(({ id }) => requestedIds.has(id));
  await reportOutcomes(context, guests);
  const makeUps = (await findLessonMakeUps(context, lessonId)).filter(({ id }) => requestedIds.has(id));
  await publishMakeUpChanges(context, makeUps);
  const storedIds = new Set([...guests, ...makeUps].map(({ id }) => id));
  return [...requestedIds].filter((guestId) => !storedIds.has(guestId));
}

/** Clears the marks as of now, so that an older one that is still queued on a phone does not restore them. */
export async function clearGuestMarks(context: UnitContext, lessonId: string): Promise<void> {
  const guests = await findLessonGuests(context, lessonId);
  const makeUps = await findLessonMakeUps(context, lessonId);
  const guestIds = [...guests, ...makeUps].map(({ id }) => id);
  await updateGuestRows(context, guestIds, { mark: null, markedAt: context.now });
  await publishMakeUpChanges(context, makeUps);
  await reportOutcomes(
    context,
    guests.map((guest) => ({ ...guest, mark: null })),
  );
}
