import type { UnitContext } from '../../../context.js';
import { NotFoundError } from '../../../errors/httpErrors.js';
import { InvalidFileError } from '../../../fileFormats/errors.js';
import { contentTypes, getBinaryType } from '../../../fileFormats/fileTypes.js';
import type { FileResponse, UploadedFile } from '../../../http/defineRoute.js';
import { deleteFiles, openFile, storeFile } from '../../files/index.js';
import { findDebts, publishInstallmentEvents } from '../../finance/index.js';
import { updateNotice } from './noticeQueries.js';
import type { PaymentNotice } from './noticeSchemas.js';
import { getNotice, getOpenNotice } from './noticeService.js';

/** Replaces the open notice's previous proof. */
export async function attachProof(
  context: UnitContext,
  id: string,
  { content }: UploadedFile,
): Promise<PaymentNotice> {
  const notice = await getOpenNotice(context, id);
  const type = getBinaryType(content);
  if (type !== 'jpg' && type !== 'png')
    throw new InvalidFileError('proof_unsupported', 'file must be a JPEG or PNG');
  const proofKey = await storeFile(context, {
    name: `proof.${type}`,
    contentType: contentTypes[type],
    content,
  });
  await updateNotice(context, id, { proofKey });
  if (notice.proofKey) await deleteFiles(context, [notice.proofKey]);
  await publishInstallmentEvents(context, await findDebts(context, notice.installmentIds, context.today));
  return { ...notice, proofKey };
}

export async function openProof(context: UnitContext, id: string): Promise<FileResponse> {
  const { proofKey } = await getNotice(context, id);
  if (!proofKey) throw new NotFoundError('proof of paymentNotice', id);
  return openFile(context, proofKey);
}
