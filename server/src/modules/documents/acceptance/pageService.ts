import { createUnitContext } from '../../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../../context.js';
import { HttpError } from '../../../errors/httpErrors.js';
import type { FileResponse } from '../../../http/defineRoute.js';
import { getTranslator } from '../../../i18n/translator.js';
import type { Language } from '../../../values/language.js';
import { renderPage } from '../../branding/index.js';
import { findPrivateLink } from '../../links/index.js';
import { findLinkedDocument, type DocumentRow } from '../queries.js';
import { findAcceptanceBlocker } from '../toDocument.js';
import { acceptElectronically } from './acceptanceService.js';
import { describeTerms, formatInstant } from './describeContract.js';
import { acceptContractSchema, MAX_FULL_NAME_LENGTH, type AcceptanceForm } from './schemas.js';

interface LinkedContract {
  unitContext: UnitContext;
  row: DocumentRow;
}

interface PageVisit {
  token: string;
  language: Language;
}

/** A link opens a contract that can be accepted, and after acceptance its record. */
async function findLinkedContract(context: Context, token: string): Promise<LinkedContract | undefined> {
  const link = await findPrivateLink(context, 'contract', token);
  if (!link) return undefined;
  const unitContext = await createUnitContext(context, link.unitId);
  const row = await findLinkedDocument(unitContext, link.subjectId);
  if (row?.status !== 'awaiting' && row?.status !== 'accepted') return undefined;
  return findAcceptanceBlocker(unitContext, row) ? undefined : { unitContext, row };
}

export async function getLinkedContract(context: Context, token: string): Promise<LinkedContract> {
  const contract = await findLinkedContract(context, token);
  if (!contract) throw new HttpError(403, 'document_link_invalid', 'token is expired or opens no contract');
  return contract;
}

/** `invalidForm` is shown again, with an error. Opening the page changes nothing, as mail scanners open links too. */
export async function renderAcceptancePage(
  context: Context,
  { token, language }: PageVisit,
  invalidForm?: AcceptanceForm,
): Promise<FileResponse> {
  const t = getTranslator(language, 'documents');
  const text = t('page', { returnObjects: true });
  const contract = await findLinkedContract(context, token);
  if (!contract) {
    return renderPage(context, {
      template: 'expired',
      status: 410,
      language,
      title: text.expiredTitle,
      view: { text },
    });
  }
  const { unitContext, row } = contract;
  return renderPage(context, {
    template: 'contract',
    status: invalidForm ? 400 : 200,
    language,
    title: row.name,
    unitId: row.unitId,
    view: {
      text,
      token,
      invalidForm,
      studentName: row.studentName,
      terms: describeTerms(unitContext, row, language),
      acceptedAt: row.acceptedAt && formatInstant(unitContext, row.acceptedAt, language),
      acceptedName: row.acceptedName,
      maxNameLength: MAX_FULL_NAME_LENGTH,
    },
  });
}

/** A repeated submission shows the first acceptance. */
export async function submitAcceptancePage(
  context: Context,
  visit: PageVisit & { ipAddress: string | null },
  form: AcceptanceForm,
): Promise<FileResponse> {
  const { data: signer } = acceptContractSchema.safeParse(form);
  if (!signer || !form.agreement) return renderAcceptancePage(context, visit, form);
  const contract = await findLinkedContract(context, visit.token);
  if (contract) {
    await runInTransaction(contract.unitContext, async (transaction) => {
      const { row } = (await findLinkedContract(transaction, visit.token)) ?? {};
      if (row?.status !== 'awaiting') return;
      await acceptElectronically(transaction, row, { ...signer, method: 'link', ipAddress: visit.ipAddress });
    });
  }
  return renderAcceptancePage(context, visit);
}
