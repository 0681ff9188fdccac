import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, systemActor, type Context, type UnitContext } from '../../context.js';
import { RateLimitedError } from '../../errors/httpErrors.js';
import type { FileResponse } from '../../http/defineRoute.js';
import type { Language } from '../../values/language.js';
import { isPageEnabled } from './queries.js';
import { renderConfirmation, renderForm, renderUnavailablePage } from './renderPages.js';
import { recordRequest, type Visitor } from './requestService.js';
import type { FormValues } from './schemas.js';
import { validateForm } from './validateForm.js';

/** Null unless the unit's page is on. An anonymous caller sees no class, so the page acts as `systemActor`. */
async function createPageContext(context: Context, unitId: string): Promise<UnitContext | null> {
  if (!(await isPageEnabled(context, unitId))) return null;
  return createUnitContext({ ...context, actor: systemActor }, unitId);
}

export async function showPage(
  context: Context,
  unitId: string,
  { language, isSent }: { language: Language; isSent: boolean },
): Promise<FileResponse> {
  const unitContext = await createPageContext(context, unitId);
  if (!unitContext) return renderUnavailablePage(context, language);
  return isSent
    ? renderConfirmation(unitContext, language)
    : renderForm(unitContext, language, { values: {} });
}

/** Redirects to the confirmation, so that a reload sends nothing again. A refused form keeps its values. */
export async function submitForm(
  context: Context,
  unitId: string,
  values: FormValues,
  visitor: Visitor,
): Promise<FileResponse> {
  const { language, clientAddress } = visitor;
  const unitContext = await createPageContext(context, unitId);
  if (!unitContext) return renderUnavailablePage(context, language);
  const { request, errors } = validateForm(values, unitContext.unit.countryCode);
  if (!request) return renderForm(unitContext, language, { values, errors, failure: 'invalid' });
  try {
    await context.rateLimits.consume('enrolmentRequest', `${unitId} ${clientAddress}`);
  } catch (error) {
    if (!(error instanceof RateLimitedError)) throw error;
    return renderForm(unitContext, language, { values, failure: 'rateLimited' });
  }
  await runInTransaction(unitContext, (transaction) => recordRequest(transaction, request, visitor));
  const headers = { Location: `${unitId}?language=${language}&sent=true` };
  return { status: 303, headers, contentType: 'text/plain', content: '' };
}
