import ical, { ICalEventStatus, ICalEventTransparency, type ICalEventData } from 'ical-generator';
import { assertSessionActive } from '../../access/authentication.js';
import { findMembershipContext } from '../../access/membershipContext.js';
import { isTeachingScope } from '../../access/scope.js';
import type { Context, RequestContext, UnitContext } from '../../context.js';
import { HttpError } from '../../errors/httpErrors.js';
import { getTranslator } from '../../i18n/translator.js';
import { findHolidaysInRange, toLesson, type Holiday } from '../../modules/classes/index.js';
import {
  countPrivateLinks,
  createPrivateLink,
  findPrivateLink,
  revokePrivateLinks,
} from '../../modules/links/index.js';
import { addCalendarDays } from '../../values/dates.js';
import type { Language } from '../../values/language.js';
import { findFeedLessons, type FeedLessonRow } from './queries.js';

export const FEED_PATH = '/calendar.ics';

const PAST_DAY_COUNT = 60;
const FUTURE_DAY_COUNT = 366;
const REFRESH_INTERVAL_SECONDS = 60 * 60;

function getLinkSubject({ actor }: RequestContext): { purpose: 'calendar'; subjectId: string } {
  return { purpose: 'calendar', subjectId: actor.userId };
}

export async function getFeedStatus(context: RequestContext): Promise<{ feedCount: number }> {
  return { feedCount: await countPrivateLinks(context, getLinkSubject(context)) };
}

/** Earlier feeds keep working, so that each of the user's calendars can have its own. */
export async function createFeed(context: RequestContext): Promise<{ url: string }> {
  // Access may have been revoked while the request waited for the unit's lock.
  await assertSessionActive(context, context.actor.sessionId);
  const token = await createPrivateLink(context, { ...getLinkSubject(context), expiresAt: null });
  return { url: `${context.config.PUBLIC_URL}${FEED_PATH}?token=${token}` };
}

export function revokeFeeds(context: RequestContext): Promise<void> {
  return revokePrivateLinks(context, getLinkSubject(context));
}

/** No `timezone` is given, so the instants are written in UTC. */
function toLessonEvent(context: UnitContext & { language: Language }, row: FeedLessonRow): ICalEventData {
  const t = getTranslator(context.language, 'calendarFeeds');
  const { id, className, startsAt, endsAt, status, room, meetingUrl, teacherName } = toLesson(context, row);
  // A private lesson's class has the student's name, which only the teacher needs.
  const name = row.isPrivate && !isTeachingScope(context) ? t('privateLesson') : className;
  const title = [row.childNames, row.isMakeUp ? t('makeUp', { name }) : name].filter(Boolean).join(' · ');
  const isCancelled = status === 'cancelled';
  return {
    id,
    sequence: row.revision,
    stamp: context.now,
    start: startsAt,
    end: endsAt,
    // Some calendars show a cancelled event like any other.
    summary: isCancelled ? t('cancelled', { title }) : title,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    location: room ? `${context.unit.name}, ${room}` : (meetingUrl ?? context.unit.name),
    description: [t('teacher', { teacherName }), meetingUrl].filter(Boolean).join('\n'),
    url: meetingUrl,
  };
}

function toHolidayEvent(
  { now, unit }: UnitContext,
  holiday: Omit<Holiday, 'cancelledLessonCount'>,
): ICalEventData {
  return {
    id: holiday.id,
    stamp: now,
    allDay: true,
    start: new Date(holiday.startDate),
    // DTEND is exclusive.
    end: new Date(addCalendarDays(holiday.endDate, 1)),
    summary: `${holiday.name} · ${unit.name}`,
    transparency: ICalEventTransparency.TRANSPARENT,
  };
}

export async function renderFeed(publicContext: Context, token: string): Promise<string> {
  const link = await findPrivateLink(publicContext, 'calendar', token);
  const context = link && (await findMembershipContext(publicContext, link.subjectId));
  if (!context) throw new HttpError(404, 'not_found', 'token is revoked or opens no calendar feed');
  const period = {
    startDate: addCalendarDays(context.today, -PAST_DAY_COUNT),
    endDate: addCalendarDays(context.today, FUTURE_DAY_COUNT),
  };
  const [lessons, holidays] = await Promise.all([
    findFeedLessons(context, period),
    findHolidaysInRange(context, period),
  ]);
  return ical({
    name: context.unit.name,
    prodId: { company: 'Cognate', product: 'Lessons' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: [
      ...lessons.map((lesson) => toLessonEvent(context, lesson)),
      ...holidays.map((holiday) => toHolidayEvent(context, holiday)),
    ],
  }).toString();
}
