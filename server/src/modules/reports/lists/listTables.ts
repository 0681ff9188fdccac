import type { RequestContext } from '../../../context.js';
import { getTranslator } from '../../../i18n/translator.js';
import { createRecordTable, type RecordColumn } from '../export/recordTable.js';
import type { ReportTable } from '../export/reportTable.js';
import type { ClassReportQuery } from '../schemas.js';
import { findClassMembers, findGuardians, findPeople } from './listQueries.js';

type PersonRow = Awaited<ReturnType<typeof findPeople>>[number];
type PersonColumns<TField extends keyof PersonRow> = RecordColumn<Pick<PersonRow, TField>>[];

function createContactColumns({
  actor,
}: RequestContext): PersonColumns<'fullName' | 'docId' | 'phone' | 'email'> {
  const t = getTranslator(actor.language, 'reports');
  return [
    [t('lists.name'), 'text', (row) => row.fullName],
    [t('lists.docId'), 'text', (row) => row.docId],
    [t('phone'), 'text', (row) => row.phone],
    [t('lists.email'), 'text', (row) => row.email],
  ];
}

function createStudentColumns({
  actor,
}: RequestContext): PersonColumns<'birthDate' | 'guardianName' | 'guardianPhone'> {
  const t = getTranslator(actor.language, 'reports', 'lists');
  return [
    [t('birthDate'), 'date', (row) => row.birthDate],
    [t('guardian'), 'text', (row) => row.guardianName],
    [t('guardianPhone'), 'text', (row) => row.guardianPhone],
  ];
}

export async function createPeopleTables(context: RequestContext): Promise<ReportTable[]> {
  const t = getTranslator(context.actor.language, 'reports');
  const people = await findPeople(context);
  const students = people.filter(({ kind }) => kind === 'student');
  const teachers = people.filter(({ kind }) => kind === 'teacher');
  const columns: RecordColumn<PersonRow>[] = [
    ...createContactColumns(context),
    [t('lists.address'), 'text', (row) => row.address],
    [t('lists.status'), 'text', (row) => t(`lists.statuses.${row.archivedAt ? 'archived' : row.status}`)],
  ];
  return [
    createRecordTable(t('students'), students, [...columns, ...createStudentColumns(context)]),
    createRecordTable(t('lists.guardians'), await findGuardians(context), [
      ...createContactColumns(context),
      [t('students'), 'text', (row) => row.studentNames],
    ]),
    createRecordTable(t('lists.teachers'), teachers, columns),
  ];
}

export async function createClassListTables(
  context: RequestContext,
  { classId }: ClassReportQuery,
): Promise<ReportTable[]> {
  const t = getTranslator(context.actor.language, 'reports');
  return [
    createRecordTable(t('classLists'), await findClassMembers(context, classId), [
      [t('class'), 'text', (row) => row.className],
      [t('teacher'), 'text', (row) => row.teacherName],
      ...createContactColumns(context),
      ...createStudentColumns(context),
      [t('from'), 'date', (row) => row.startDate],
      [t('until'), 'date', (row) => row.endDate],
    ]),
  ];
}
