import { createFilterContext } from '../../access/filterContext.js';
import type { RequestContext } from '../../context.js';
import { getClass } from '../classes/index.js';
import type { ClassReportQuery } from './schemas.js';

/** The context in the report's unit. Throws 404 when the caller cannot see `unitId` or `classId`. */
export async function createReportContext(
  context: RequestContext,
  query: ClassReportQuery,
): Promise<RequestContext> {
  const reportContext = await createFilterContext(context, query);
  if (query.classId) await getClass(reportContext, query.classId);
  return reportContext;
}
