import { routes } from '../../src/routes.js';
import type { AccessCases, AccessRequest } from './accessFixture.js';

const caseModules = import.meta.glob('./cases/**/*.ts', { eager: true, import: 'accessCases' });
export const accessCases: AccessCases = Object.assign({}, ...Object.values(caseModules));

export const protectedRoutes = routes.filter((route) => route.permission !== 'public');

export function sendRequest(client, route, { params = {}, query = {}, body, file }: AccessRequest) {
  const path = route.path.replace(/{(\w+)}/g, (_match, name) => params[name]);
  if (!file) return client[route.method](path).type('json').send(body).query(query);
  return client[route.method](path)
    .field(body ?? {})
    .attach('file', file.content, file.name);
}
