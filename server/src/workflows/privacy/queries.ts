import { sql, type RawBuilder } from 'kysely';
import { matchUnitScope } from '../../access/scope.js';
import type { RequestContext, UnitContext } from '../../context.js';
import type { PersonalTable, ReferenceTarget } from './personalTables.js';

/** People and guardians, and the records that stand for them in other tables. */
export interface DataSubject {
  personIds: string[];
  guardianIds: string[];
  leadIds: string[];
  userIds: string[];
  enrolmentIds: string[];
  /** Their current and former names. */
  names: string[];
}

const currentAndFormerLinks = sql`(
  select student_id, guardian_id from student_guardians
  union select student_id, guardian_id from former_guardians) as links`;

/**
 * A person's leads became that person, or have both their name and phone. A guardian's leads have both
 * their name and phone, and did not become a student of that name.
 */
export async function findDataSubject(
  { database, unit }: UnitContext,
  personIds: string[],
  guardianIds: string[] = [],
): Promise<DataSubject> {
  const records = await database
    .selectNoFrom([
      sql<string[]>`array(
        select leads.id::text from leads join people on people.id = any(${personIds})
        where leads.unit_id = ${unit.id} and (leads.student_id = people.id or
          (leads.phone = people.phone and to_search_text(leads.name) = people.search_name))
        union
        select leads.id::text from leads join guardians using (unit_id, phone)
        where guardians.id = any(${guardianIds}) and to_search_text(leads.name) = guardians.search_name
          and not exists (select from people where id = leads.student_id and search_name = guardians.search_name)
      )`.as('leadIds'),
      sql<string[]>`array(
        select id::text from users where person_id = any(${personIds}) or guardian_id = any(${guardianIds})
      )`.as('userIds'),
      sql<string[]>`array(select id::text from enrolments where student_id = any(${personIds}))`.as(
        'enrolmentIds',
      ),
      sql<string[]>`array(
        select unnest(former_names || full_name) from people where id = any(${personIds})
        union select unnest(former_names || full_name) from guardians where id = any(${guardianIds})
      )`.as('names'),
    ])
    .executeTakeFirstOrThrow();
  return { personIds, guardianIds, ...records };
}

/** The condition for the subject's rows in `table`, or undefined when no row of it is about a person. */
export function matchSubjectRows(
  table: PersonalTable,
  subject: DataSubject,
): RawBuilder<unknown> | undefined {
  const idsByTarget: Record<Exclude<ReferenceTarget, 'author'>, string[]> = {
    person: subject.personIds,
    guardian: subject.guardianIds,
    payer: [...subject.personIds, ...subject.guardianIds],
    user: subject.userIds,
    lead: subject.leadIds,
    enrolment: subject.enrolmentIds,
  };
  const conditions = Object.entries(table.columns).flatMap(([column, target]) =>
    target === 'author' ? [] : [sql`${sql.ref(column)} = any(${idsByTarget[target]})`],
  );
  return conditions.length > 0 ? sql.join(conditions, sql` or `) : undefined;
}

/** The student's current and former guardians who have no other student, no debt for another and no credit. */
export async function findSoleGuardians({ database }: UnitContext, studentId: string) {
  const { rows } = await sql<{ id: string; fullName: string }>`
    select id, full_name from guardians
    where id in (select guardian_id from ${currentAndFormerLinks} where student_id = ${studentId})
      and not exists (select from student_guardians where guardian_id = guardians.id and student_id <> ${studentId})
      and not exists (
        select from installments where payer_id = guardians.id and outstanding and student_id <> ${studentId})
      and not exists (select from receipt_balances where payer_id = guardians.id and credit_amount > 0)
    order by search_name`.execute(database);
  return rows;
}

export async function findCurrentAndFormerStudentIds({ database }: UnitContext, guardianIds: string[]) {
  const { rows } = await sql<{ studentId: string }>`
    select student_id from ${currentAndFormerLinks} where guardian_id = any(${guardianIds})`.execute(
    database,
  );
  return rows.map(({ studentId }) => studentId);
}

/** Whether a reported transfer or an unconfirmed charge can still become the payer's money. */
export async function hasPendingPayment({ database }: UnitContext, payerId: string): Promise<boolean> {
  const { rows } = await sql`
    select id from payment_notices where payer_id = ${payerId} and status = 'open'
    union all select id from payment_attempts where payer_id = ${payerId} and status = 'unknown'`.execute(
    database,
  );
  return rows.length > 0;
}

export function findLastErasure(context: RequestContext) {
  return context.database
    .selectFrom('erasures')
    .select('id')
    .where(matchUnitScope(context, 'erasures.unitId'))
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
}
