import type { RequestContext } from '../../../context.js';
import { toPage, type Page, type PageQuery } from '../../../http/pagination.js';
import { findAtRiskStudents } from './atRiskQueries.js';
import type { AtRiskStudent } from './atRiskSchemas.js';

export async function listAtRiskStudents(
  context: RequestContext,
  query: PageQuery,
): Promise<Page<AtRiskStudent>> {
  const rows = await findAtRiskStudents(context, query);
  return toPage(rows, query.limit, (row) => [row.searchName, row.studentId]);
}
