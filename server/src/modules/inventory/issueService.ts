import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { assertExpectedAmount } from '../../values/money.js';
import { createInvoice } from '../finance/index.js';
import { findMaterialsByIds } from './queries.js';
import type { Material } from './schemas.js';
import {
  applyStatusChange,
  createUnavailableConflict,
  getRecipient,
  type StatusChange,
} from './statusService.js';
import { findIssuableMaterials } from './titleQueries.js';

export interface IssueMaterialsInput {
  studentId: string;
  materialIds: string[];
  /** In the order of `materialIds`. */
  expectedMaterialAmounts?: (string | undefined)[];
  /** Links the copies' invoices to an enrolment. */
  enrolmentId?: string;
  note?: string | null;
}

/** Creates one invoice per copy that has an `issueCharge`. Returns the ids by copy. */
async function createCopyInvoices(
  context: UnitContext,
  materials: Material[],
  { studentId, enrolmentId, materialIds, expectedMaterialAmounts = [] }: IssueMaterialsInput,
): Promise<Map<string, string>> {
  const invoiceIdByMaterialId = new Map<string, string>();
  for (const { id, title, issueCharge } of materials) {
    if (issueCharge === null) continue;
    assertExpectedAmount(
      issueCharge,
      expectedMaterialAmounts[materialIds.indexOf(id)],
      context.unit.currency,
    );
    const invoice = await createInvoice(context, {
      studentId,
      enrolmentId,
      kind: 'material',
      items: [{ description: title, quantity: 1, unitPrice: issueCharge, materialId: id }],
      installmentCount: 1,
    });
    invoiceIdByMaterialId.set(id, invoice.id);
  }
  return invoiceIdByMaterialId;
}

/** Withdraws copies to a student, all or none. An available copy gets a reserve and a withdraw entry. */
export async function issueMaterials(context: UnitContext, input: IssueMaterialsInput): Promise<Material[]> {
  const { studentId, materialIds, note } = input;
  if (materialIds.length === 0) return [];
  const materials = await findMaterialsByIds(context, materialIds);
  const missingId = materialIds.find((id) => !materials.some((material) => material.id === id));
  if (missingId) throw new NotFoundError('material', missingId);
  const student = await getRecipient(context, studentId);
  for (const material of materials) {
    const hasOtherHolder = material.holderStudentId !== null && material.holderStudentId !== studentId;
    if (!material.allowedActions.includes('withdraw') || hasOtherHolder) {
      throw createUnavailableConflict(material);
    }
  }

  const invoiceIdByMaterialId = await createCopyInvoices(context, materials, input);
  const transactions = materials.flatMap(({ id: materialId, status }): StatusChange['transactions'] => {
    const invoiceId = invoiceIdByMaterialId.get(materialId);
    const withdrawal = { materialId, type: 'withdraw', invoiceId, note } as const;
    return status === 'available' ? [{ materialId, type: 'reserve' }, withdrawal] : [withdrawal];
  });
  await applyStatusChange(context, materials, {
    status: 'withdrawn',
    activityType: 'material_withdrawn',
    student,
    transactions,
  });
  return findMaterialsByIds(context, materialIds);
}

/**
 * The copies to issue for `materialIds`. One that was taken since it was chosen, by a sibling for example, is
 * replaced by the next of its title. When none is left it stays, and `issueMaterials` refuses it.
 */
export async function selectCopies(
  context: UnitContext,
  studentId: string,
  materialIds: string[],
): Promise<Pick<Material, 'id' | 'title' | 'issueCharge'>[]> {
  const materials = materialIds.length > 0 ? await findMaterialsByIds(context, materialIds) : [];
  const copies = [];
  for (const id of new Set(materialIds)) {
    const material = materials.find((candidate) => candidate.id === id);
    if (!material) throw new NotFoundError('material', id);
    const { titleId, status, holderStudentId } = material;
    const isTaken = status !== 'available' && holderStudentId !== studentId;
    const [alternative] = isTaken
      ? await findIssuableMaterials(context, { studentId, titleId, limit: 1 })
      : [];
    copies.push(alternative ?? material);
  }
  return copies;
}
