import type { UnitContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import { absenceReasonSchema } from '../../modules/absences/index.js';
import { getLocale, type Language } from '../../values/language.js';
import { cancelAbsenceReport, submitAbsenceReport } from '../absenceReports/index.js';
import { createListAnswer, createMenuAnswer, type Answer } from './answers.js';
import type { Family } from './family.js';
import {
  findScheduledLessons,
  findUpcomingLesson,
  findUpcomingLessons,
  type UpcomingLesson,
} from './queries.js';
import { toOptionId, type SelfServiceRequest } from './requests.js';

const LISTED_LESSON_COUNT = 6;

type AbsenceRequest = Extract<SelfServiceRequest, { lessonId: string }>;

/** Such as "Mon 15 Mar, 18:00", which fits the 24 characters of a row's title. */
function formatLessonTime({ date, start }: UpcomingLesson, language: Language): string {
  const format = new Intl.DateTimeFormat(getLocale(language), {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  return `${format.format(new Date(date))}, ${start}`;
}

function describeLesson(lesson: UpcomingLesson, language: Language): string {
  const t = getTranslator(language, 'selfService', 'lessons');
  const note =
    lesson.status === 'cancelled' ? t('cancelled') : lesson.isAbsenceReported && t('absenceReported');
  const name = lesson.isPrivate ? t('privateLesson') : lesson.className;
  return [lesson.studentName, name, note].filter(Boolean).join(' · ');
}

export async function answerLessons(
  context: UnitContext,
  family: Family,
  language: Language,
): Promise<Answer[]> {
  const t = getTranslator(language, 'selfService', 'lessons');
  const lessons = await findUpcomingLessons(context, family.students);
  const lines = lessons
    .slice(0, LISTED_LESSON_COUNT)
    .map((lesson) => `• ${formatLessonTime(lesson, language)} · ${describeLesson(lesson, language)}`);
  return [createMenuAnswer(lines.length > 0 ? [t('title'), ...lines].join('\n') : t('none'), language)];
}

export async function answerAbsence(
  context: UnitContext,
  family: Family,
  language: Language,
): Promise<Answer[]> {
  const t = getTranslator(language, 'selfService');
  const lessons = await findScheduledLessons(context, family.students);
  if (lessons.length === 0) return [createMenuAnswer(t('lessons.none'), language)];
  const rows = lessons.map((lesson) => ({
    id: toOptionId({
      type: 'report_absence',
      language,
      lessonId: lesson.lessonId,
      studentId: lesson.studentId,
    }),
    title: formatLessonTime(lesson, language),
    description: describeLesson(lesson, language),
  }));
  return [createListAnswer(t('absence.question'), t('absence.lessonButton'), rows)];
}

function createConfirmation(request: AbsenceRequest, lesson: UpcomingLesson): Answer {
  const { language, lessonId, studentId } = request;
  const t = getTranslator(language, 'selfService', 'absence');
  const parameters = { ...lesson, time: formatLessonTime(lesson, language) };
  if (request.type === 'withdraw_absence') {
    return createMenuAnswer(
      t(lesson.isPrivate ? 'cancellationWithdrawn' : 'withdrawn', parameters),
      language,
    );
  }
  if (request.reason) return createMenuAnswer(t('reasonSaved'), language);

  const reasonRows = absenceReasonSchema.options.map((reason) => ({
    id: toOptionId({ ...request, reason }),
    title: t(`reasons.${reason}`),
  }));
  const withdrawalRow = {
    id: toOptionId({ type: 'withdraw_absence', language, lessonId, studentId }),
    title: t('withdraw'),
  };
  const text = t(lesson.isPrivate ? 'cancellationRequested' : 'reported', parameters);
  return createListAnswer(text, t('reasonButton'), [...reasonRows, withdrawalRow]);
}

/** Null when the student is not the family's, or the lesson has ended, been held or been cancelled. */
export async function changeAbsence(
  context: UnitContext,
  family: Family,
  request: AbsenceRequest,
): Promise<Answer[] | null> {
  const student = family.students.find(({ id }) => id === request.studentId);
  const lesson = student && (await findUpcomingLesson(context, student, request.lessonId));
  if (!lesson) return null;
  const isChanged =
    request.type === 'report_absence'
      ? await submitAbsenceReport(context, lesson, request.reason ?? null)
      : await cancelAbsenceReport(context, lesson);
  return isChanged ? [{ ...createConfirmation(request, lesson), studentId: lesson.studentId }] : null;
}
