import type { RequestContext, UnitContext } from '../../context.js';
import { ForbiddenError, NotFoundError } from '../../errors/httpErrors.js';
import { getTranslator } from '../../i18n/translator.js';
import { publishEvents } from '../../live/events.js';
import { formatMonth } from '../../values/dates.js';
import { createNotifications, withdrawNotifications } from '../notifications/index.js';
import { raiseTask, resolveTask } from '../tasks/index.js';
import { insertPayQuery, updatePayQueryAnswer } from './queries.js';
import type { CreatePayQueryInput, PayQuery } from './schemas.js';
import { createPayEvent, getTeacher } from './teacherService.js';

/** Names both the query's task and its answer's notification. */
function getQueryKey(id: string): string {
  return `pay_query:${id}`;
}

export async function createPayQuery(context: RequestContext, input: CreatePayQueryInput): Promise<PayQuery> {
  const { actor, unit } = context;
  if (!actor.personId) throw new ForbiddenError(`user ${actor.userId} has no teacher record`);
  const teacher = await getTeacher(context, actor.personId);
  const query = await insertPayQuery(context, { ...input, teacherId: teacher.id });
  const t = getTranslator(unit.language, 'teacherPay');
  await raiseTask(context, {
    title: t('queryTask', { name: teacher.fullName, month: formatMonth(`${input.month}-01`, unit.language) }),
    note: input.question,
    studentId: teacher.id,
    permission: 'pay.manage',
    deduplicationKey: getQueryKey(query.id),
  });
  await publishEvents(context, [createPayEvent(context, teacher.id)]);
  return query;
}

/** A second answer replaces the first, and notifies the teacher again. */
export async function answerPayQuery(context: UnitContext, id: string, answer: string): Promise<PayQuery> {
  const query = await updatePayQueryAnswer(context, id, answer);
  if (!query) throw new NotFoundError('pay query', id);
  await resolveTask(context, getQueryKey(id));
  await withdrawNotifications(context, [getQueryKey(id)]);
  await createNotifications(context, [
    {
      kind: 'pay_query_answered',
      eventKey: getQueryKey(id),
      audience: { teacherIds: [query.teacherId] },
      parameters: { month: query.month },
      record: { type: 'pay', id },
    },
  ]);
  await publishEvents(context, [createPayEvent(context, query.teacherId)]);
  return query;
}
