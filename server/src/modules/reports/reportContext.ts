import type { RequestContext } from '../../context.js';
import { getClass } from '../classes/service.js';
import { createFilterContext } from '../units/filterContext.js';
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
