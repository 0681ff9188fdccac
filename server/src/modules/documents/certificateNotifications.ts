import type { UnitContext } from '../../context.js';
import { createNotifications, withdrawNotifications } from '../notifications/index.js';
import type { DocumentRow } from './queries.js';

function getEventKey({ id }: Pick<DocumentRow, 'id'>): string {
  return `certificate:${id}`;
}

/** Tells the families of the certificates among `documents`. */
export function notifyCertificates(
  context: UnitContext,
  documents: Pick<DocumentRow, 'id' | 'studentId' | 'kind' | 'name'>[],
): Promise<void> {
  const certificates = documents.filter(({ kind }) => kind === 'certificate');
  return createNotifications(
    context,
    certificates.map((certificate) => ({
      kind: 'certificate',
      eventKey: getEventKey(certificate),
      audience: { studentIds: [certificate.studentId] },
      parameters: { documentName: certificate.name },
      record: { type: 'document', id: certificate.id },
    })),
  );
}

export async function withdrawCertificateNotifications(
  context: UnitContext,
  deletedDocuments: Pick<DocumentRow, 'id'>[],
): Promise<void> {
  if (deletedDocuments.length > 0) await withdrawNotifications(context, deletedDocuments.map(getEventKey));
}
