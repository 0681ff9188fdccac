import type { Request } from 'express';
import { isNetworkRole } from '../access/accountRoles.js';
import { authenticateAccessToken } from '../access/authentication.js';
import { findRecordUnitId } from '../access/recordUnit.js';
import { assertPermission } from '../access/roles.js';
import { createUnitContext, toUnitContext } from '../access/unitContext.js';
import type { Context, RequestContext } from '../context.js';
import { ForbiddenError, NotFoundError, UnauthenticatedError } from '../errors/httpErrors.js';
import type { ProtectedRoute } from './defineRoute.js';
import { parsePathParameters } from './requestInput.js';
import { idSchema } from './schemas.js';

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
  return parseUnitHeader(request) ?? findRecordUnitId(context, route.path, parsePathParameters(request).id);
}

/** Authenticates the caller, checks the route's permission, and selects the unit that the request works in. */
export async function createRequestContext(
  context: Context,
  route: ProtectedRoute,
  request: Request,
): Promise<RequestContext> {
  const accessToken = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!accessToken) throw new UnauthenticatedError('the Authorization header must hold a bearer token');
  const { actor, unit } = await authenticateAccessToken(context, accessToken);
  assertPermission(actor, route.permission);
  if (actor.needsTwoFactorSetup && route.permission !== 'account.manage') {
    throw new ForbiddenError('the login must set up a second factor first', 'two_factor_setup_required');
  }

  const canSelectUnit = isNetworkRole(actor);
  const selectedUnitId = canSelectUnit
    ? await findSelectedUnitId(context, route, request)
    : parseUnitHeader(request);
  if (!selectedUnitId || selectedUnitId === unit.id) {
    return { ...toUnitContext(context, unit), actor, isNetworkScope: canSelectUnit && !selectedUnitId };
  }
  if (!canSelectUnit) throw new NotFoundError('unit', selectedUnitId);
  return { ...(await createUnitContext(context, selectedUnitId)), actor, isNetworkScope: false };
}
