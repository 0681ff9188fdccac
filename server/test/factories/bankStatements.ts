import { createOfxContent } from '../../dev/statementFiles.js';
import { readBody } from '../support/testClient.js';
import type { TestFile } from './documents.js';
import type { TestUser } from './users.js';

/** Each transaction is a Pix of 100.00 from Paula Carvalho on 5 March 2027, unless overridden. */
export function createOfxFile(transactions: object[] = [{}], account = {}): TestFile {
  const defaults = { date: '2027-03-05', amount: '100.00', memo: 'PIX RECEBIDO PAULA CARVALHO' };
  const content = createOfxContent(
    transactions.map((overrides) => ({ ...defaults, ...overrides })),
    account,
  );
  return { name: 'statement.ofx', content };
}

export async function listTestLines(admin: TestUser, statementId: string, cursor?: string) {
  const page = await readBody(
    admin.get(`/bank-statements/${statementId}/lines`).query({ limit: 200, cursor }),
  );
  return page.nextCursor
    ? [...page.items, ...(await listTestLines(admin, statementId, page.nextCursor))]
    : page.items;
}

/** The statement with its `lines`. */
export async function createTestStatement(admin: TestUser, file = createOfxFile()) {
  const statement = await readBody(admin.post('/bank-statements').attach('file', file.content, file.name));
  return { ...statement, lines: await listTestLines(admin, statement.id) };
}
