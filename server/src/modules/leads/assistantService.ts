import type { UnitContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import type { Page } from '../../http/pagination.js';
import type { ChatTurn, SchoolProfile, TrialLesson } from '../../integrations/languageModel.js';
import { getIsoWeekday } from '../../values/dates.js';
import { formatCurrency } from '../../values/money.js';
import { listGuestLessons, type GuestLesson } from '../guests/index.js';
import { getUnitSettings } from '../units/index.js';
import {
  deleteFaqEntryRow,
  findClassesWithSeats,
  findFaqEntries,
  findUnitContact,
  insertFaqEntry,
  updateFaqEntryRow,
} from './assistantQueries.js';
import { isPersonRequest } from './messageIntent.js';
import { countModelCallsToday, reserveModelCall } from './modelCallQueries.js';
import type { AssistantResult, AssistantUsage, FaqEntry, FaqEntryInput } from './schemas.js';

// The whole FAQ goes into every prompt.
export const MAX_FAQ_ENTRY_COUNT = 50;
const MAX_TRIAL_LESSON_COUNT = 40;
const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export interface AssistantAnswer extends AssistantResult {
  /** The trial lesson that the lead picked. */
  requestedLessonId?: string;
}

function toTrialLesson({ className, level, date, start }: GuestLesson, index: number): TrialLesson {
  return {
    number: index + 1,
    className,
    level,
    time: `${WEEKDAY_NAMES[getIsoWeekday(date) - 1]} ${date} ${start}`,
  };
}

async function getSchoolProfile(context: UnitContext, guestLessons: GuestLesson[]): Promise<SchoolProfile> {
  const { name, language, currency } = context.unit;
  const classes = await findClassesWithSeats(context);
  const classesWithSeats = classes.map(({ slots, tuitionAmount, ...facts }) => ({
    ...facts,
    schedule: slots.map(
      (slot) => `${WEEKDAY_NAMES[slot.weekday - 1]} ${slot.start}, ${slot.minutes} minutes`,
    ),
    tuition: tuitionAmount && formatCurrency(tuitionAmount, currency, language),
  }));
  return {
    name,
    language,
    ...(await findUnitContact(context)),
    today: context.today,
    classesWithSeats,
    trialLessons: guestLessons.map(toTrialLesson),
  };
}

/** Asks the model, which sees only the profile, the FAQ and the chat. It counts against the unit's daily limit. */
export async function askAssistant(
  context: UnitContext,
  message: string,
  history: ChatTurn[] = [],
): Promise<AssistantAnswer> {
  const { languageModel } = context.adapters;
  if (!languageModel) return { outcome: 'not_configured', reply: null };
  const { dailyModelCallLimit } = await getUnitSettings(context);
  if (!(await reserveModelCall(context, dailyModelCallLimit)))
    return { outcome: 'limit_reached', reply: null };
  const { items: guestLessons } = await listGuestLessons(context, { limit: MAX_TRIAL_LESSON_COUNT });
  const profile = await getSchoolProfile(context, guestLessons);
  const faq = (await findFaqEntries(context)).map(({ question, answer }) => ({ question, answer }));
  try {
    const { reply, handover, trialNumber = 0 } = await languageModel.answer(profile, faq, message, history);
    const requestedLessonId = guestLessons[trialNumber - 1]?.id;
    const needsPerson = handover || requestedLessonId !== undefined || isPersonRequest(message);
    return { outcome: needsPerson ? 'handover' : 'answered', reply, requestedLessonId };
  } catch (error) {
    context.logger.warn({ error, unitId: context.unit.id }, 'languageModel.answer failed');
    return { outcome: 'failed', reply: null };
  }
}

export async function getAssistantUsage(context: UnitContext): Promise<AssistantUsage> {
  const { dailyModelCallLimit } = await getUnitSettings(context);
  return { dailyModelCallLimit, todayCallCount: await countModelCallsToday(context) };
}

export async function listFaqEntries(context: UnitContext): Promise<Page<FaqEntry>> {
  return { items: await findFaqEntries(context), nextCursor: null };
}

export async function createFaqEntry(context: UnitContext, input: FaqEntryInput): Promise<FaqEntry> {
  if ((await findFaqEntries(context)).length >= MAX_FAQ_ENTRY_COUNT) {
    const limit = MAX_FAQ_ENTRY_COUNT;
    throw new ConflictError('faq_full', `a unit has at most ${limit} FAQ entries`, { limit });
  }
  return insertFaqEntry(context, input);
}

export async function updateFaqEntry(
  context: UnitContext,
  id: string,
  input: Partial<FaqEntryInput>,
): Promise<FaqEntry> {
  const entry = await updateFaqEntryRow(context, id, input);
  if (!entry) throw new NotFoundError('faqEntry', id);
  return entry;
}

export async function deleteFaqEntry(context: UnitContext, id: string): Promise<void> {
  if (!(await deleteFaqEntryRow(context, id))) throw new NotFoundError('faqEntry', id);
}
