import type { UnitContext } from '../../../context.js';
import { getTranslator } from '../../../i18n/translator.js';
import { formatDate } from '../../../values/dates.js';
import type { Person } from '../../people/index.js';
import { raiseTasks, resolveTask } from '../../tasks/index.js';
import { findRemainingTeacherLessons } from './lessonQueries.js';

const LISTED_DATE_COUNT = 4;

function getTaskKey(teacherId: string): string {
  return `reassign_lessons:${teacherId}`;
}

function describeLessons({ unit }: UnitContext, className: string, dates: string[]): string {
  const t = getTranslator(unit.language, 'terms', 'reassignmentTask');
  const listedDates = dates
    .slice(0, LISTED_DATE_COUNT)
    .map((date) => formatDate(date, unit.language, 'short'));
  const otherCount = dates.length - listedDates.length;
  return t(otherCount > 0 ? 'manyLessons' : 'lessons', {
    className,
    dates: listedDates.join(', '),
    otherCount,
  });
}

/** Raises a task per teacher who leaves, listing by class the lessons that they were still to give. */
export async function raiseReassignmentTasks(
  context: UnitContext,
  teachers: Pick<Person, 'id' | 'fullName'>[],
): Promise<void> {
  const t = getTranslator(context.unit.language, 'terms', 'reassignmentTask');
  const classes = await findRemainingTeacherLessons(
    context,
    teachers.map(({ id }) => id),
  );
  const tasks = teachers.map(({ id, fullName }) => ({
    title: t('title', { teacherName: fullName }),
    note: classes
      .filter(({ teacherId }) => teacherId === id)
      .map(({ className, dates }) => describeLessons(context, className, dates))
      .join('\n'),
    deduplicationKey: getTaskKey(id),
  }));
  await raiseTasks(
    context,
    tasks.filter(({ note }) => note !== ''),
  );
}

/** Completes the teacher's task once no lesson is left to reassign. */
export async function resolveReassignmentTask(context: UnitContext, teacherId: string): Promise<void> {
  const classes = await findRemainingTeacherLessons(context, [teacherId]);
  if (classes.length === 0) await resolveTask(context, getTaskKey(teacherId));
}
