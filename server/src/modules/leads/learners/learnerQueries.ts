import { sql, type Updateable } from 'kysely';
import type { UnitContext } from '../../../context.js';
import type { LeadLearners } from '../../../database/schema.generated.js';
import type { Learner, LearnerInput } from './learnerSchemas.js';

export interface LearnerLink {
  learnerId: string;
  studentId: string;
}

const learnerColumns = ['id', 'leadId', 'name', 'age', 'level', 'studentId'] as const;

/** The learners of a row of `leads`, oldest entry first. */
export const leadLearners = sql<Learner[]>`(
  select coalesce(json_agg(json_build_object(
    'id', id, 'leadId', lead_id, 'name', name, 'age', age, 'level', level, 'studentId', student_id
  ) order by sequence), '[]')
  from lead_learners where lead_id = leads.id)`;

function selectLearners({ database, unit }: UnitContext) {
  return database.selectFrom('leadLearners').select(learnerColumns).where('unitId', '=', unit.id);
}

export function findLearner(context: UnitContext, id: string) {
  return selectLearners(context).where('id', '=', id).executeTakeFirst();
}

export function findLearners(context: UnitContext, leadId: string) {
  return selectLearners(context).where('leadId', '=', leadId).orderBy('sequence').execute();
}

/** The leads that have the student as a learner and were never converted. */
export function findUnconvertedLeads({ database, unit }: UnitContext, studentId: string) {
  return database
    .selectFrom('leadLearners')
    .innerJoin('leads', 'leads.id', 'leadLearners.leadId')
    .select('leads.id')
    .distinct()
    .where('leadLearners.unitId', '=', unit.id)
    .where('leadLearners.studentId', '=', studentId)
    .where('leads.studentId', 'is', null)
    .execute();
}

export function insertLearners({ database, unit }: UnitContext, leadId: string, learners: LearnerInput[]) {
  return database
    .insertInto('leadLearners')
    .values(learners.map(({ name, age, level }) => ({ unitId: unit.id, leadId, name, age, level })))
    .returning(learnerColumns)
    .execute();
}

export async function updateLearnerRow(
  { database, unit }: UnitContext,
  id: string,
  values: Updateable<LeadLearners>,
) {
  await database
    .updateTable('leadLearners')
    .set({ ...values, id })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}

/** Records the student that each learner of `leadId` became. */
export async function linkLearners({ database, unit }: UnitContext, leadId: string, links: LearnerLink[]) {
  await sql`
    update lead_learners set student_id = links.student_id
    from unnest(
      ${links.map((link) => link.learnerId)}::uuid[], ${links.map((link) => link.studentId)}::uuid[]
    ) as links (learner_id, student_id)
    where unit_id = ${unit.id} and lead_id = ${leadId} and id = links.learner_id`.execute(database);
}

export async function deleteLearnerRow({ database, unit }: UnitContext, id: string) {
  await database.deleteFrom('leadLearners').where('unitId', '=', unit.id).where('id', '=', id).execute();
}
