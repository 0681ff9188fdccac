import type { UnitContext } from '../context.js';
import { runTask } from '../subprocess/runTask.js';
import { formatPhone } from '../values/phone.js';
import type { PdfDefinition, PdfSchool } from './definition.js';
import { renderPdfTask } from './subprocessTasks.js';

export async function getPdfSchool({ database, unit }: UnitContext): Promise<PdfSchool> {
  const school = await database
    .selectFrom('units')
    .innerJoin('unitBrands', 'unitBrands.unitId', 'units.id')
    .leftJoin('files', 'files.key', 'unitBrands.logoKey')
    .select(['units.name', 'legalName', 'taxId', 'address', 'phone', 'files.content as logo'])
    .where('units.id', '=', unit.id)
    .executeTakeFirstOrThrow();
  return { ...school, phone: formatPhone(school.phone) };
}

/** Renders a document under the header of the context's unit. */
export async function renderUnitPdf(
  context: UnitContext,
  definition: Omit<PdfDefinition, 'school'>,
): Promise<Buffer> {
  return runTask(context, renderPdfTask, [{ ...definition, school: await getPdfSchool(context) }]);
}
