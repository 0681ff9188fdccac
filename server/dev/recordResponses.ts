import { createHash } from 'node:crypto';
import { DEMO_PASSWORD, demoEmails } from './demo/logins.js';

type Topic = 'accounts' | 'balances' | 'receipts' | 'revenue' | 'transcripts' | 'stock' | 'documents';

interface Session {
  accessToken: string;
  refreshToken: string;
}

export interface RecordedResponses {
  recordedAt: string;
  /** The response of POST /auth/login for each demo login. The franchisor's is first. */
  sessions: Session[];
  /** GET requests, sent by the franchisor with `unitId` as X-Unit-Id. */
  reads: { topic: Topic; unitId: string; path: string; body: unknown }[];
  sha256ByDocumentId: Record<string, string>;
}

interface Page {
  items: { id: string }[];
}

async function fetchOrThrow(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} returned ${response.status}: ${await response.text()}`);
  return response;
}

async function logIn(apiUrl: string, email: string): Promise<Session> {
  const response = await fetchOrThrow(`${apiUrl}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password: DEMO_PASSWORD }),
  });
  return (await response.json()) as Session;
}

/** Reads everything that an upgrade must preserve, in every unit. */
export async function recordResponses(apiUrl: string): Promise<RecordedResponses> {
  const sessions = await Promise.all(Object.values(demoEmails).map((email) => logIn(apiUrl, email)));
  const authorization = { Authorization: `Bearer ${sessions[0]?.accessToken}` };
  const reads: RecordedResponses['reads'] = [];
  const sha256ByDocumentId: Record<string, string> = {};

  async function getBody<TBody = Page>(path: string, unitId = ''): Promise<TBody> {
    const response = await fetchOrThrow(apiUrl + path, {
      headers: { ...authorization, 'X-Unit-Id': unitId },
    });
    return (await response.json()) as TBody;
  }

  async function recordRead<TBody = Page>(topic: Topic, path: string, unitId: string): Promise<TBody> {
    const body = await getBody<TBody>(path, unitId);
    reads.push({ topic, unitId, path, body });
    return body;
  }

  async function listIds(path: string, unitId?: string): Promise<string[]> {
    return (await getBody(path, unitId)).items.map((item) => item.id);
  }

  async function recordFinance(unitId: string): Promise<void> {
    const paymentDates = new Set<string>();
    for (const id of await listIds('/invoices?limit=200', unitId)) {
      const invoice = await recordRead<{ payments: { receivedOn: string }[] }>(
        'receipts',
        `/invoices/${id}`,
        unitId,
      );
      for (const payment of invoice.payments) paymentDates.add(payment.receivedOn);
    }
    for (const date of paymentDates)
      await recordRead('revenue', `/reports/finance?from=${date}&to=${date}`, unitId);
    await recordRead('revenue', '/reports/finance', unitId);
    await recordRead('balances', `/units/${unitId}`, unitId);
  }

  async function recordDocument(id: string, unitId: string): Promise<void> {
    await recordRead('documents', `/documents/${id}`, unitId);
    const { url } = await getBody<{ url: string }>(`/documents/${id}/link`, unitId);
    const content = Buffer.from(await (await fetchOrThrow(url)).arrayBuffer());
    sha256ByDocumentId[id] = createHash('sha256').update(content).digest('hex');
  }

  for (const unitId of await listIds('/units')) {
    await recordFinance(unitId);
    for (const id of await listIds('/users?limit=200', unitId))
      await recordRead('accounts', `/users/${id}`, unitId);
    for (const id of await listIds('/people?kind=student&limit=200', unitId)) {
      await recordRead('accounts', `/people/${id}`, unitId);
      await recordRead('balances', `/students/${id}/balance`, unitId);
      await recordRead('transcripts', `/students/${id}/transcript`, unitId);
    }
    for (const id of await listIds('/materials?limit=200', unitId))
      await recordRead('stock', `/materials/${id}`, unitId);
    await recordRead('stock', '/material-titles?limit=200', unitId);
    for (const id of await listIds('/documents?limit=200', unitId)) await recordDocument(id, unitId);
  }
  return { recordedAt: new Date().toISOString(), sessions, reads, sha256ByDocumentId };
}
