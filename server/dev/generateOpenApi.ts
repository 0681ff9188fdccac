import { writeFile } from 'node:fs/promises';
import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { getPermissions, getRolesWithPermission, userRoles } from '../src/access/roles.js';
import { fileResponseSchema, type Route } from '../src/http/defineRoute.js';
import { errorSchema } from '../src/http/schemas.js';
import { liveMessageSchema } from '../src/live/messages.js';
import { routes } from '../src/routes.js';

const binarySchema = z.string().meta({ format: 'binary' });

function describeAccess({ permission }: Route): string {
  if (permission === 'public') return 'Public.';
  return `Roles: ${getRolesWithPermission(permission).join(', ')}.`;
}

function describeRequest({ path, query, body, upload, formBody }: Route): RouteConfig['request'] {
  const parameterNames = [...path.matchAll(/{(\w+)}/g)].map((match) => match[1]);
  const params = z.object(Object.fromEntries(parameterNames.map((name) => [name, z.guid()])));
  if (upload) {
    const schema = z.object({ ...(body instanceof z.ZodObject ? body.shape : {}), file: binarySchema });
    return { params, query, body: { required: true, content: { 'multipart/form-data': { schema } } } };
  }
  const content = body && {
    'application/json': { schema: body },
    ...(formBody && { 'application/x-www-form-urlencoded': { schema: body } }),
  };
  return { params, query, body: content && { required: true, content } };
}

function describeSuccess({ response, status }: Route): RouteConfig['responses'] {
  if (!response) return { [status ?? 204]: { description: 'Success' } };
  const content =
    response === fileResponseSchema
      ? { 'application/octet-stream': { schema: binarySchema } }
      : { 'application/json': { schema: response } };
  return { [status ?? 200]: { description: 'Success', content } };
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
for (const route of routes) {
  registry.registerPath({
    operationId: route.operationId,
    method: route.method,
    path: route.path,
    description: describeAccess(route),
    'x-permission': route.permission,
    security: route.permission === 'public' ? [] : [{ accessToken: [] }],
    request: describeRequest(route),
    responses: {
      ...describeSuccess(route),
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  });
}

// OpenAPI cannot describe a WebSocket, so /live contributes only the schema of its messages.
const document = new OpenApiGeneratorV31([...registry.definitions, liveMessageSchema]).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Cognate API', version: '0.1.0' },
  'x-permissions-by-role': Object.fromEntries(userRoles.map((role) => [role, getPermissions({ role })])),
});
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
