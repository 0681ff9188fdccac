import { randomUUID } from 'node:crypto';
import { DEMO_PASSWORD, demoEmails } from '../../server/dev/demo/logins';
import { API_URL } from './environment';

async function sendRequest(method: string, path: string, body?: object, headers = {}) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

/** Signs in through the API. The account's methods return the response body and throw on a refusal. */
export async function logIn(email: string) {
  const session = await sendRequest('POST', '/auth/login', { email, password: DEMO_PASSWORD });
  const createMethod =
    (method: string) =>
    (path: string, body?: object, headers = {}) =>
      sendRequest(method, path, body, { Authorization: `Bearer ${session.accessToken}`, ...headers });
  return {
    email,
    password: DEMO_PASSWORD,
    session,
    unitId: session.user.unitId,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

export type Account = Awaited<ReturnType<typeof logIn>>;
export type DemoRole = keyof typeof demoEmails;

export function logInAsDemo(role: DemoRole) {
  return logIn(demoEmails[role]);
}

/** Invites the email of `invitee`, and returns the token of the link. */
export async function inviteLogin(inviter: Account, invitee: { email: string }, user: object, headers = {}) {
  const { invitationUrl } = await inviter.post('/users', { email: invitee.email, ...user }, headers);
  return new URL(invitationUrl).searchParams.get('token');
}

/** Invites a user, accepts the invitation and signs in. */
export async function createAccount(inviter: Account, user: object, headers = {}) {
  const email = `${randomUUID()}@example.com`;
  const token = await inviteLogin(inviter, { email }, user, headers);
  await sendRequest('POST', '/auth/password', { token, password: DEMO_PASSWORD });
  return logIn(email);
}

/** The admin of a new unit with no data, so that tests do not affect each other. */
export async function createEmptySchool(name = `School ${randomUUID().slice(0, 8)}`) {
  const franchisor = await logInAsDemo('franchisor');
  const unit = await franchisor.post('/units', {
    name,
    currency: 'BRL',
    timeZone: 'America/Sao_Paulo',
    countryCode: 'BR',
    language: 'en',
  });
  return createAccount(franchisor, { role: 'admin', displayName: 'Alex Souza' }, { 'X-Unit-Id': unit.id });
}

/** The date in São Paulo, `dayOffset` days from now, as YYYY-MM-DD. */
export function getSchoolDate(dayOffset = 0) {
  return new Date(Date.now() + dayOffset * 86_400_000).toLocaleDateString('sv-SE', {
    timeZone: 'America/Sao_Paulo',
  });
}

/** The month before São Paulo's current one, as YYYY-MM. */
export function getPreviousMonth() {
  return getSchoolDate(-Number(getSchoolDate().slice(8))).slice(0, 7);
}
