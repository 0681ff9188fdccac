import { assertPermission } from '../../access/roles.js';
import type { UnitContext } from '../../context.js';
import type { MaterialAdjustment } from '../../database/schema.generated.js';
import { InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { cancelUnpaidInvoice } from '../finance/index.js';
import { getPerson } from '../people/index.js';
import { issueMaterials } from './issueService.js';
import type { CreateMaterialTransactionInput, Material, MaterialTransaction } from './schemas.js';
import { getMaterial } from './service.js';
import {
  applyStatusChange,
  createStatusConflict,
  createUnavailableConflict,
  getHolder,
  getRecipient,
  releaseReservations,
} from './statusService.js';
import { findMaterialTransactions, findTransactionMaterialId } from './transactionQueries.js';

function requireStudentId(studentId: string | null | undefined): string {
  if (!studentId) throw new InvalidFieldError('studentId', 'invalid_type', 'studentId is required');
  return studentId;
}

async function cancelBookInvoice(context: UnitContext, invoiceId: string): Promise<void> {
  assertPermission(context.actor, 'debts.reduce');
  await cancelUnpaidInvoice(context, invoiceId);
}

async function reserveMaterial(
  context: UnitContext,
  material: Material,
  { studentId, note }: CreateMaterialTransactionInput,
): Promise<void> {
  const student = await getRecipient(context, requireStudentId(studentId));
  if (!material.allowedActions.includes('reserve')) throw createUnavailableConflict(material);
  await applyStatusChange(context, [material], {
    status: 'reserved',
    activityType: 'material_reserved',
    student,
    transactions: [{ materialId: material.id, type: 'reserve', note }],
  });
}

async function withdrawMaterial(
  context: UnitContext,
  material: Material,
  input: CreateMaterialTransactionInput,
): Promise<void> {
  const studentId = requireStudentId(input.studentId ?? material.holderStudentId);
  await issueMaterials(context, {
    studentId,
    materialIds: [material.id],
    expectedMaterialAmounts: [input.expectedAmount],
    note: input.note,
  });
}

async function returnMaterial(
  context: UnitContext,
  material: Material,
  input: CreateMaterialTransactionInput,
): Promise<void> {
  if (!material.allowedActions.includes('return')) throw createStatusConflict(material, 'return');
  const { invoice } = material;
  if (input.cancelInvoice && invoice) await cancelBookInvoice(context, invoice.id);
  await applyStatusChange(context, [material], {
    status: 'available',
    activityType: 'material_returned',
    transactions: [{ materialId: material.id, type: 'return', invoiceId: invoice?.id, note: input.note }],
  });
}

async function adjustMaterial(
  context: UnitContext,
  material: Material,
  input: CreateMaterialTransactionInput,
): Promise<void> {
  const isReserved = material.status === 'reserved';
  const adjustment: MaterialAdjustment = input.adjustment ?? (isReserved ? 'release' : 'write_off');
  const isRelease = adjustment === 'release';
  if (!isRelease) assertPermission(context.actor, 'books.writeOff');
  if (!material.allowedActions.includes(adjustment)) throw createStatusConflict(material, adjustment);
  await applyStatusChange(context, [material], {
    status: isRelease ? 'available' : 'written_off',
    activityType: isRelease ? 'material_released' : 'material_written_off',
    transactions: [{ materialId: material.id, type: 'adjust', adjustment, note: input.note }],
  });
}

const operationByType = {
  reserve: reserveMaterial,
  withdraw: withdrawMaterial,
  return: returnMaterial,
  adjust: adjustMaterial,
};

export async function createMaterialTransaction(
  context: UnitContext,
  materialId: string,
  input: CreateMaterialTransactionInput,
): Promise<MaterialTransaction> {
  await operationByType[input.type](context, await getMaterial(context, materialId), input);
  const [transaction] = await findMaterialTransactions(context, { materialId }, { limit: 1 });
  if (!transaction) throw new NotFoundError('materialTransaction of material', materialId);
  return transaction;
}

/** Cancels the invoice of a withdrawal that is the copy's latest entry, and reserves the copy for its student unless they are archived. */
export async function undoWithdrawal(context: UnitContext, transactionId: string): Promise<Material> {
  const { materialId } = (await findTransactionMaterialId(context, transactionId)) ?? {};
  if (!materialId) throw new NotFoundError('materialTransaction', transactionId);
  const material = await getMaterial(context, materialId);
  const [latestTransaction] = await findMaterialTransactions(context, { materialId }, { limit: 1 });
  if (material.status !== 'withdrawn' || latestTransaction?.id !== transactionId) {
    throw createStatusConflict(material, `undo transaction ${transactionId} of`);
  }
  const invoiceId = material.invoice?.id;
  if (invoiceId) await cancelBookInvoice(context, invoiceId);
  await applyStatusChange(context, [material], {
    status: 'reserved',
    activityType: 'material_reserved',
    student: getHolder(material),
    transactions: [
      { materialId, type: 'return', invoiceId },
      { materialId, type: 'reserve' },
    ],
  });
  const holder = material.holderStudentId && (await getPerson(context, material.holderStudentId));
  if (holder && holder.archivedAt) await releaseReservations(context, [holder.id]);
  return getMaterial(context, materialId);
}
