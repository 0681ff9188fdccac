import { sql, type RawBuilder } from 'kysely';
import type { UnitContext } from '../../context.js';

const isUnscoredCourseAssessment = sql<boolean>`(assessments.lesson_number is not null
  and not exists (select from grades where assessment_id = assessments.id))`;

/** The date of the class's nth uncancelled lesson, or of its last when it has fewer. */
function selectLessonDate(classId: string, lessonNumber: number | RawBuilder<number>) {
  return sql<string>`coalesce(
    (select max(date) from (
      select date from lessons where class_id = ${classId} and status <> 'cancelled'
      order by date limit ${lessonNumber}) as first_lessons),
    (select end_date from classes where id = ${classId}))`;
}

/** Inserts nothing when the class already has an assessment, since the weights would then mix. */
export async function insertCourseAssessments(
  { database, unit }: UnitContext,
  classId: string,
  assessments: { title: string; weight: number; lessonNumber: number }[],
) {
  if (assessments.length === 0) return;
  const storedAssessment = await database
    .selectFrom('assessments')
    .select('id')
    .where('classId', '=', classId)
    .executeTakeFirst();
  if (storedAssessment) return;
  await database
    .insertInto('assessments')
    .values(
      assessments.map((assessment) => ({
        ...assessment,
        classId,
        unitId: unit.id,
        date: selectLessonDate(classId, assessment.lessonNumber),
      })),
    )
    .execute();
}

export async function rescheduleCourseAssessments({ database, unit }: UnitContext, classId: string) {
  await database
    .updateTable('assessments')
    .set({ date: selectLessonDate(classId, sql<number>`assessments.lesson_number`) })
    .where('unitId', '=', unit.id)
    .where('classId', '=', classId)
    .where(isUnscoredCourseAssessment)
    .execute();
}

/** Deletes nothing once any assessment of the class has a score, since the others then count towards a result. */
export async function deleteUnscoredCourseAssessments({ database, unit }: UnitContext, classId: string) {
  await database
    .deleteFrom('assessments')
    .where('unitId', '=', unit.id)
    .where('classId', '=', classId)
    .where('lessonNumber', 'is not', null)
    .where(
      sql<boolean>`not exists (
        select from grades join assessments as scored on scored.id = assessment_id where scored.class_id = ${classId})`,
    )
    .execute();
}
