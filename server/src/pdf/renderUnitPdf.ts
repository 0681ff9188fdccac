import type { UnitContext } from '../context.js';
import type { PdfDefinition } from './definition.js';
import { renderPdf } from './renderPdf.js';

/** Renders a document under the header of the context's unit. */
export async function renderUnitPdf(
  { database, unit }: UnitContext,
  definition: Omit<PdfDefinition, 'school'>,
): Promise<Buffer> {
  const school = await database
    .selectFrom('units')
    .select(['name', 'legalName', 'taxId', 'address', 'phone'])
    .where('id', '=', unit.id)
    .executeTakeFirstOrThrow();
  return renderPdf({ ...definition, school });
}
