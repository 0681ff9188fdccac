import { hasPermission } from '../../../access/roles.js';
import type { UnitContext } from '../../../context.js';
import { ConflictError, NotFoundError } from '../../../errors/httpErrors.js';
import { recordActivity } from '../../activity/index.js';
import { getClassRow, assertClassOpen } from '../../classes/index.js';
import { openFile, storeFile, type FileStream, type StoredFile } from '../../files/index.js';
import { findMaterialsByIds } from '../queries.js';
import type { MaterialTitle } from '../schemas.js';
import { getMaterial, isHeldTextbook, receiveTitleCopies } from '../service.js';
import { applyStatusChanges } from '../statusService.js';
import { updateTitleRow, type TitleRow } from '../titleQueries.js';
import { getMaterialTitle } from '../titleService.js';
import { findAvailableCopies, findClassHolders } from './queries.js';
import type { ClassIssue, ClassIssueInput } from './schemas.js';

type ClassHolder = Awaited<ReturnType<typeof findClassHolders>>[number];

async function getDigitalTitle(context: UnitContext, id: string): Promise<TitleRow> {
  const title = await getMaterialTitle(context, id);
  if (title.format !== 'digital') {
    throw new ConflictError('title_not_digital', `materialTitle ${id} has format ${title.format}`);
  }
  return title;
}

/** Null removes the PDF. A trigger deletes the previous file. */
export async function saveTitlePdf(
  context: UnitContext,
  id: string,
  file: StoredFile | null,
): Promise<MaterialTitle> {
  const title = await getDigitalTitle(context, id);
  await updateTitleRow(context, title.id, { fileKey: file && (await storeFile(context, file)) });
  await recordActivity(context, {
    type: 'material_title_updated',
    parameters: { title: title.title },
    entity: 'material',
    entityId: title.id,
  });
  return getMaterialTitle(context, title.id);
}

/** Staff open the PDF through any copy, and a family only through one that its student holds. */
export async function openMaterialPdf(context: UnitContext, id: string): Promise<FileStream> {
  const material = await getMaterial(context, id);
  const canOpen = hasPermission(context.actor, 'books.manage') || isHeldTextbook(material);
  if (!canOpen || !material.pdfKey) throw new NotFoundError('pdf', id);
  return openFile(context, material.pdfKey);
}

async function planClassIssue(
  context: UnitContext,
  id: string,
  classId: string,
): Promise<ClassIssue & { title: TitleRow; recipients: ClassHolder[] }> {
  const title = await getDigitalTitle(context, id);
  assertClassOpen(await getClassRow(context, classId));
  const students = await findClassHolders(context, classId, title.id);
  const recipients = students.filter(({ heldCopyId }) => !heldCopyId);
  const unreservedCount = recipients.filter(({ reservedCopyId }) => !reservedCopyId).length;
  return {
    title,
    recipients,
    recipientCount: recipients.length,
    holderCount: students.length - recipients.length,
    missingCopyCount: Math.max(0, unreservedCount - title.availableCount),
  };
}

export function previewClassIssue(context: UnitContext, id: string, classId: string): Promise<ClassIssue> {
  return planClassIssue(context, id, classId);
}

/** Gives one copy to each current student of the class who holds none. A digital copy raises no invoice. */
export async function issueTitleToClass(
  context: UnitContext,
  id: string,
  { classId, addsMissingCopies }: ClassIssueInput,
): Promise<ClassIssue> {
  const plan = await planClassIssue(context, id, classId);
  const { title, recipients, missingCopyCount } = plan;
  if (recipients.length === 0) return plan;
  if (missingCopyCount > 0 && !addsMissingCopies) {
    throw new ConflictError('not_enough_copies', `materialTitle ${id} lacks ${missingCopyCount} copies`);
  }
  if (missingCopyCount > 0) await receiveTitleCopies(context, title.id, missingCopyCount);

  const availableCopies = await findAvailableCopies(context, title.id, recipients.length);
  const studentByCopyId = new Map<string, ClassHolder>();
  for (const student of recipients) {
    const copyId = student.reservedCopyId ?? availableCopies.shift()?.id;
    if (copyId) studentByCopyId.set(copyId, student);
  }
  const materials = await findMaterialsByIds(context, [...studentByCopyId.keys()]);
  await applyStatusChanges(
    context,
    { status: 'withdrawn', activityType: 'material_withdrawn' },
    materials.map((material) => ({
      material,
      student: studentByCopyId.get(material.id),
      transactions: [
        ...(material.status === 'available' ? [{ materialId: material.id, type: 'reserve' } as const] : []),
        { materialId: material.id, type: 'withdraw' },
      ],
    })),
  );
  return plan;
}
