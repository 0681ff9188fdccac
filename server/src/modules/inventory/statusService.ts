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
  const studentByMaterialId = new Map(
    materials.map((material) => [material.id, student ?? getHolder(material)]),
  );
  await insertMaterialTransactions(
    context,
    transactions.map((entry) => ({ ...entry, studentId: studentByMaterialId.get(entry.materialId)?.id })),
  );
  const activities = materials.map(({ id, title }) => {
    const copyStudent = studentByMaterialId.get(id);
    return {
      type: activityType,
      parameters: { title, ...(copyStudent && { name: copyStudent.fullName }) },
      unitId,
      entity: 'material' as const,
      entityId: id,
      personId: copyStudent?.id,
    };
  });
  const studentIds = [...new Set(activities.flatMap(({ personId }) => personId ?? []))];
  await recordActivities(
    context,
    activities,
    studentIds.map((studentId) => ({ type: 'student', unitId, studentId })),
  );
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
