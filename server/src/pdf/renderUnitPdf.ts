import type { UnitContext } from '../context.js';
import type { PdfDefinition, PdfSchool } from './definition.js';
import { renderPdf } from './renderPdf.js';

export function getPdfSchool({ database, unit }: UnitContext): Promise<PdfSchool> {
  return database
    .selectFrom('units')
    .select(['name', 'legalName', 'taxId', 'address', 'phone'])
    .where('id', '=', unit.id)
    .executeTakeFirstOrThrow();
}

/** Renders a document under the header of the context's unit. */
export async function renderUnitPdf(
  context: UnitContext,
  definition: Omit<PdfDefinition, 'school'>,
): Promise<Buffer> {
  return renderPdf({ ...definition, school: await getPdfSchool(context) });
}
