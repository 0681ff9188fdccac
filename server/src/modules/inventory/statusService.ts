import type { UnitContext } from '../../context.js';
import type { MaterialStatus } from '../../database/schema.generated.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { publishEvents } from '../../live/events.js';
import { recordActivities, type Activity } from '../activity/index.js';
import { getPerson, type Person } from '../people/index.js';
import { updateMaterialStatus } from './queries.js';
import type { Material } from './schemas.js';
import { insertMaterialTransactions, type NewMaterialTransaction } from './transactionQueries.js';

export interface StatusChange {
  status: MaterialStatus;
  activityType: Activity['type'];
  /** The student who takes the copies or gives them up. */
  student?: Pick<Person, 'id' | 'fullName'>;
  transactions: Omit<NewMaterialTransaction, 'studentId'>[];
}

/** The only writer of a copy's status, so that every change has its history entries. */
export async function applyStatusChange(
  context: UnitContext,
  materials: Material[],
  { status, activityType, student, transactions }: StatusChange,
): Promise<void> {
  const unitId = context.unit.id;
  const holderStudentId = student && (status === 'reserved' || status === 'withdrawn') ? student.id : null;
  const materialIds = materials.map((material) => material.id);
  await updateMaterialStatus(context, materialIds, { status, holderStudentId });
  await insertMaterialTransactions(
    context,
    transactions.map((transaction) => ({ ...transaction, studentId: student?.id })),
  );
  await recordActivities(
    context,
    materials.map(({ id, title }) => ({
      type: activityType,
      parameters: { title, ...(student && { name: student.fullName }) },
      unitId,
      entity: 'material',
      entityId: id,
      personId: student?.id,
    })),
  );
  if (student) await publishEvents(context, [{ type: 'student', unitId, studentId: student.id }]);
}

export function getHolder({ holderStudentId, holderName }: Material): StatusChange['student'] {
  return holderStudentId && holderName ? { id: holderStudentId, fullName: holderName } : undefined;
}

export function createStatusConflict({ id, title, status }: Material, operation: string): ConflictError {
  const message = `cannot ${operation} material ${id}, which is ${status}`;
  return new ConflictError('material_status_conflict', message, { title, status });
}

/** The refusal to give a copy that is not available. It names the holder when there is one. */
export function createUnavailableConflict(material: Material): ConflictError {
  const { id, title, status, holderStudentId, holderName } = material;
  if (!holderStudentId) return createStatusConflict(material, 'issue');
  const message = `material ${id} is ${status}, with holderStudentId ${holderStudentId}`;
  return new ConflictError('material_unavailable', message, { title, status, holderStudentId, holderName });
}

export async function getRecipient(context: UnitContext, studentId: string): Promise<Person> {
  const student = await getPerson(context, studentId, 'student');
  if (student.archivedAt) {
    throw new ConflictError('person_archived', `studentId ${studentId} is archived`, {
      name: student.fullName,
    });
  }
  return student;
}
