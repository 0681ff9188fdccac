import type { UnitContext } from '../../context.js';
import type { MaterialStatus } from '../../database/schema.generated.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { recordActivities, type Activity } from '../activity/index.js';
import { getPerson, type Person } from '../people/index.js';
import { findReservedMaterials, updateMaterialStatus } from './queries.js';
import type { Material } from './schemas.js';
import { insertMaterialTransactions, type NewMaterialTransaction } from './transactionQueries.js';

export interface StatusChange {
  status: MaterialStatus;
  activityType: Activity['type'];
  /** The student who takes the copies. The default is each copy's holder, who gives it up. */
  student?: Pick<Person, 'id' | 'fullName'>;
  transactions: Omit<NewMaterialTransaction, 'studentId'>[];
}

type CopyChange = Pick<StatusChange, 'student' | 'transactions'> & { material: Material };

/** The only writer of a copy's status, so that every change has its history entries. */
export async function applyStatusChanges(
  context: UnitContext,
  { status, activityType }: Pick<StatusChange, 'status' | 'activityType'>,
  changes: CopyChange[],
): Promise<void> {
  const unitId = context.unit.id;
  const hasHolder = status === 'reserved' || status === 'withdrawn';
  await updateMaterialStatus(
    context,
    status,
    changes.map(({ material, student }) => ({
      id: material.id,
      holderStudentId: hasHolder && student ? student.id : null,
    })),
  );
  await insertMaterialTransactions(
    context,
    changes.flatMap(({ student, transactions }) =>
      transactions.map((transaction) => ({ ...transaction, studentId: student?.id })),
    ),
  );
  const studentIds = [...new Set(changes.flatMap(({ student }) => student?.id ?? []))];
  await recordActivities(
    context,
    changes.map(({ material: { id, title }, student }) => ({
      type: activityType,
      parameters: { title, ...(student && { name: student.fullName }) },
      unitId,
      entity: 'material',
      entityId: id,
      personId: student?.id,
    })),
    studentIds.map((studentId) => ({ type: 'student', unitId, studentId })),
  );
}

/** Without a `student`, each copy's entries name its holder. */
export function applyStatusChange(
  context: UnitContext,
  materials: Material[],
  { student, transactions, ...change }: StatusChange,
): Promise<void> {
  const changes = materials.map((material) => ({
    material,
    student: student ?? getHolder(material),
    transactions: transactions.filter(({ materialId }) => materialId === material.id),
  }));
  return applyStatusChanges(context, change, changes);
}

/** Makes the copies that are reserved for the students available, in a fixed number of statements. */
export async function releaseReservations(context: UnitContext, studentIds: string[]): Promise<void> {
  const materials = await findReservedMaterials(context, studentIds);
  if (materials.length === 0) return;
  await applyStatusChange(context, materials, {
    status: 'available',
    activityType: 'material_released',
    transactions: materials.map(({ id }) => ({ materialId: id, type: 'adjust', adjustment: 'release' })),
  });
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
