import { addMinutes, startOfSecond } from 'date-fns';
import { signToken, verifyToken } from '../../access/tokens.js';
import type { Context, UnitContext } from '../../context.js';
import { HttpError, NotFoundError } from '../../errors/httpErrors.js';
import { getFile } from '../files/index.js';
import { findDocumentFileKey } from './queries.js';
import type { DocumentLink } from './schemas.js';
import { getDocument } from './service.js';
import { renderFileView } from './views/fileView.js';

const LINK_LIFETIME_MINUTES = 5;

export async function createDocumentLink(context: UnitContext, id: string): Promise<DocumentLink> {
  await getDocument(context, id);
  const expiresAt = startOfSecond(addMinutes(context.now, LINK_LIFETIME_MINUTES));
  const token = signToken(context, 'document', { sub: id }, expiresAt);
  const documentUrl = `${context.config.PUBLIC_URL}/documents/${id}`;
  return {
    url: `${documentUrl}/file?token=${token}`,
    viewUrl: `${documentUrl}/view?token=${token}`,
    expiresAt,
  };
}

export async function getLinkedDocument(
  context: Context,
  id: string,
  token: string,
): Promise<{ unitId: string; fileKey: string }> {
  if (verifyToken(context, 'document', token)?.sub !== id) {
    throw new HttpError(403, 'document_link_invalid', `token is expired or is not a link to document ${id}`);
  }
  const document = await findDocumentFileKey(context, id);
  if (!document) throw new NotFoundError('document', id);
  return document;
}

export async function renderLinkedView(context: Context, id: string, token: string): Promise<Buffer> {
  const { fileKey, unitId } = await getLinkedDocument(context, id, token);
  return renderFileView({ ...context, unit: { id: unitId } }, await getFile(context, fileKey));
}
