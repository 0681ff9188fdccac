import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';

const hasPlannedTopic = sql<boolean>`lessons.topic in (select topic from class_topics where class_id = lessons.class_id)`;

/**
 * Gives the nth uncancelled lesson of each class its nth planned topic. A lesson that was held, or whose topic
 * a teacher wrote, keeps its own.
 */
export async function assignPlannedTopics({ database, unit }: UnitContext, classIds: string[]) {
  const plan = sql<{ lessonId: string; topic: string | null }>`(
    select numbered.id as lesson_id, class_topics.topic
    from (
      select id, class_id, status,
        count(*) filter (where status <> 'cancelled') over (partition by class_id order by date, start, id) as lesson_number
      from lessons
      where class_id in (select class_id from class_topics where class_id = any(${classIds}::uuid[]))
    ) as numbered
    left join class_topics on class_topics.class_id = numbered.class_id
      and class_topics.lesson_number = numbered.lesson_number and numbered.status <> 'cancelled')`;
  await database
    .updateTable('lessons')
    .from(plan.as('plan'))
    .set((row) => ({ topic: row.ref('plan.topic') }))
    .whereRef('lessons.id', '=', 'plan.lessonId')
    .where('lessons.unitId', '=', unit.id)
    .where('lessons.heldAt', 'is', null)
    .whereRef('lessons.topic', 'is distinct from', 'plan.topic')
    .where(sql<boolean>`(lessons.topic is null or ${hasPlannedTopic})`)
    .execute();
}

export async function replacePlannedTopics(context: UnitContext, classId: string, topics: string[]) {
  const { database, unit } = context;
  await database
    .updateTable('lessons')
    .set({ topic: null })
    .where('classId', '=', classId)
    .where('heldAt', 'is', null)
    .where(hasPlannedTopic)
    .execute();
  await database.deleteFrom('classTopics').where('classId', '=', classId).execute();
  if (topics.length === 0) return;
  await database
    .insertInto('classTopics')
    .values(topics.map((topic, index) => ({ topic, lessonNumber: index + 1, classId, unitId: unit.id })))
    .execute();
  await assignPlannedTopics(context, [classId]);
}
