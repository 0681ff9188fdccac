import { sql, type RawBuilder } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { findOpeningBalances } from '../../../modules/finance/index.js';
import type { ParsedRow } from '../parsing/rowParser.js';

/** The ASCII letters and digits of `toComparisonKey`, less leading zeros. Texts that match have equal keys. */
function toCoarseKey(text: RawBuilder<unknown>) {
  return sql`ltrim(regexp_replace(lower(normalize(${text}, nfkd) collate "C"), '[^a-z0-9]+', '', 'g'), '0')`;
}

/** Narrows a query to the records that may match. The plan's indexes then compare them exactly. */
function matchCoarseKey(column: string, texts: (string | null | undefined)[]) {
  const distinctTexts = [...new Set(texts)].filter(Boolean);
  if (distinctTexts.length === 0) return sql<boolean>`false`;
  return sql<boolean>`${toCoarseKey(sql.ref(column))} in (
    select ${toCoarseKey(sql.ref('value'))} from unnest(${distinctTexts}::text[]) as value)`;
}

function findStudents({ database, unit }: UnitContext, rows: ParsedRow[]) {
  const names = rows.map(({ student }) => student.fullName);
  const docIds = rows.map(({ student }) => student.docId);
  return database
    .selectFrom('people')
    .select(['id', 'fullName', 'docId', 'birthDate', 'phone'])
    .select(sql<boolean>`archived_at is not null`.as('isArchived'))
    .where('unitId', '=', unit.id)
    .where('kind', '=', 'student')
    .where(({ or }) => or([matchCoarseKey('fullName', names), matchCoarseKey('docId', docIds)]))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

function findGuardians({ database, unit }: UnitContext, rows: ParsedRow[]) {
  const names = rows.map(({ guardian }) => guardian?.fullName);
  return database
    .selectFrom('guardians')
    .select(['id', 'fullName', 'docId', 'phone', 'email'])
    .where('unitId', '=', unit.id)
    .where(matchCoarseKey('fullName', names))
    .execute();
}

function findClassRosters({ database, unit }: UnitContext, rows: ParsedRow[]) {
  const names = rows.map(({ className }) => className);
  return database
    .selectFrom('classes')
    .leftJoin('enrolments', 'enrolments.classId', 'classes.id')
    .select([
      'classes.id',
      'name',
      'capacity',
      'closedAt',
      sql<number>`(count(*) filter (where enrolments.status = 'active'))::int`.as('activeCount'),
      sql<string[]>`array_remove(array_agg(student_id::text), null)`.as('studentIds'),
    ])
    .where('classes.unitId', '=', unit.id)
    .where(matchCoarseKey('classes.name', names))
    .groupBy('classes.id')
    .execute();
}

export type ClassRoster = Awaited<ReturnType<typeof findClassRosters>>[number];

/** The unit's records that `rows` may match. */
export async function findCandidateRecords(context: UnitContext, rows: ParsedRow[]) {
  return {
    students: await findStudents(context, rows),
    guardians: await findGuardians(context, rows),
    classes: await findClassRosters(context, rows),
    balances: await findOpeningBalances(context),
  };
}

export type CandidateRecords = Awaited<ReturnType<typeof findCandidateRecords>>;
