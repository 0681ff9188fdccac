import { toContactContext } from '../../access/contactContext.js';
import type { UnitContext } from '../../context.js';
import type { Contact } from '../../modules/messaging/index.js';
import { findVisibleStudents, haveCommonGuardian, type FamilyStudent } from './queries.js';

/** The guardians and students who share one number, each as a context with their own row scope. */
interface NumberHolders {
  guardianContexts: UnitContext[];
  studentContexts: UnitContext[];
}

export interface Family extends NumberHolders {
  students: FamilyStudent[];
}

/**
 * The rows that every holder of the number may see. Siblings count as one holder, or a number on two children's
 * records would be told nothing about either.
 */
export async function findSharedRows<TRow>(
  { guardianContexts, studentContexts }: NumberHolders,
  findRows: (holderContext: UnitContext) => Promise<TRow[]>,
  getKey: (row: TRow) => string,
): Promise<TRow[]> {
  const rowLists = await Promise.all(guardianContexts.map(findRows));
  if (studentContexts.length > 0) {
    const studentRows = (await Promise.all(studentContexts.map(findRows))).flat();
    rowLists.push([...new Map(studentRows.map((row) => [getKey(row), row])).values()]);
  }
  const [firstRows = [], ...otherLists] = rowLists;
  const keySets = otherLists.map((rows) => new Set(rows.map(getKey)));
  return firstRows.filter((row) => keySets.every((keys) => keys.has(getKey(row))));
}

/** Null unless `contacts`, apart from leads, are the members of exactly one family. */
export async function findFamily(context: UnitContext, contacts: Contact[]): Promise<Family | null> {
  const listIds = (kind: Contact['kind']): string[] =>
    contacts.filter((contact) => contact.kind === kind).map(({ id }) => id);
  if (listIds('teacher').length > 0 || listIds('company').length > 0) return null;
  const studentIds = listIds('student');
  const holders = {
    guardianContexts: listIds('guardian').map((id) => toContactContext(context, 'guardian', id)),
    studentContexts: studentIds.map((id) => toContactContext(context, 'student', id)),
  };
  const students = await findSharedRows(holders, findVisibleStudents, ({ id }) => id);
  // A student who is missing from the shared ones is not the child of every guardian.
  if (students.length === 0 || students.length < studentIds.length) return null;
  if (studentIds.length > 1 && !(await haveCommonGuardian(context, studentIds))) return null;
  return { ...holders, students };
}
