import type { Request } from 'express';
import { sql } from 'kysely';
import type { Context, RequestContext } from '../context.js';
import type { DB } from '../database/schema.generated.js';
import { authenticateAccessToken } from '../modules/auth/sessionService.js';
import { createUnitContext, toUnitContext } from '../modules/units/unitContext.js';
import type { ProtectedRoute } from './defineRoute.js';
import { ForbiddenError, NotFoundError, UnauthenticatedError } from './errors.js';
import { parsePathParameters } from './requestInput.js';
import { idSchema } from './schemas.js';

/** The table that holds the `{id}` of each path prefix. It lets a franchisor open any unit's record. */
const tableByPathPrefix: Record<string, keyof DB> = {
  users: 'users',
  tasks: 'tasks',
  people: 'people',
  students: 'people',
  guardians: 'guardians',
  templates: 'templates',
  documents: 'documents',
  imports: 'imports',
  classes: 'classes',
  lessons: 'lessons',
  holidays: 'holidays',
  enrolments: 'enrolments',
  assessments: 'assessments',
  invoices: 'invoices',
  installments: 'installments',
  payments: 'payments',
  'payment-notices': 'paymentNotices',
  expenses: 'expenses',
  leads: 'leads',
  'faq-entries': 'faqEntries',
  materials: 'materials',
  'material-titles': 'materials',
  orders: 'orders',
};

async function findRecordUnitId(
  context: Context,
  route: ProtectedRoute,
  request: Request,
): Promise<string | undefined> {
  const table = tableByPathPrefix[route.path.split('/')[1] ?? ''];
  const { id } = parsePathParameters(request);
  if (!table || !id) return undefined;
  const query = sql<{ unitId: string }>`select unit_id from ${sql.table(table)} where id = ${id}`;
  const { rows } = await query.execute(context.database);
  return rows[0]?.unitId;
}

function parseUnitHeader(request: Request): string | undefined {
  const header = request.get('X-Unit-Id');
  if (!header) return undefined;
  const result = idSchema.safeParse(header);
  if (!result.success) throw new NotFoundError('unit', header);
  return result.data;
}

/** A path under `/units/{id}` selects that unit whatever the header, so that a write locks the unit that it changes. */
async function findSelectedUnitId(
  context: Context,
  route: ProtectedRoute,
  request: Request,
): Promise<string | undefined> {
  if (route.path.startsWith('/units/{id}')) return parsePathParameters(request).id;
  return parseUnitHeader(request) ?? findRecordUnitId(context, route, request);
}

/** Authenticates the caller, checks the route's roles, and selects the unit that the request works in. */
export async function createRequestContext(
  context: Context,
  route: ProtectedRoute,
  request: Request,
): Promise<RequestContext> {
  const accessToken = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!accessToken) throw new UnauthenticatedError('the Authorization header must hold a bearer token');
  const { actor, unit } = await authenticateAccessToken(context, accessToken);
  if (!route.roles.includes(actor.role)) {
    throw new ForbiddenError(`role ${actor.role} cannot call ${route.operationId}`);
  }

  const isFranchisor = actor.role === 'franchisor';
  const selectedUnitId = isFranchisor
    ? await findSelectedUnitId(context, route, request)
    : parseUnitHeader(request);
  if (!selectedUnitId || selectedUnitId === unit.id) {
    return { ...toUnitContext(context, unit), actor, isNetworkScope: isFranchisor && !selectedUnitId };
  }
  if (!isFranchisor) throw new NotFoundError('unit', selectedUnitId);
  return { ...(await createUnitContext(context, selectedUnitId)), actor, isNetworkScope: false };
}
