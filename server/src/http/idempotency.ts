import { createHash } from 'node:crypto';
import { subDays } from 'date-fns';
import type { Request } from 'express';
import { sql } from 'kysely';
import { getRolesWithPermission } from '../access/roles.js';
import { runInTransaction, type Context, type RequestContext, type UnitContext } from '../context.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../errors/httpErrors.js';
import { getRawBody } from './requestInput.js';

const MAX_KEY_LENGTH = 200;

export interface IdempotencyKey {
  primaryKey: { userId: string; operationId: string; key: string };
  requestHash: string;
}

function hashRequest(context: RequestContext, request: Request): string {
  const hash = createHash('sha256').update(`${context.unit.id} ${request.originalUrl} `);
  if (request.file) hash.update(JSON.stringify(request.body)).update(request.file.buffer);
  return hash.update(getRawBody(request)).digest('base64');
}

/** Returns undefined without an Idempotency-Key header. The request's body must have been read. */
export function readIdempotencyKey(
  context: RequestContext,
  operationId: string,
  request: Request,
): IdempotencyKey | undefined {
  const key = request.get('Idempotency-Key');
  if (!key) return undefined;
  if (key.length > MAX_KEY_LENGTH) {
    throw new InvalidFieldError('Idempotency-Key', 'too_big', `key exceeds ${MAX_KEY_LENGTH} characters`);
  }
  const primaryKey = { userId: context.actor.userId, operationId, key };
  return { primaryKey, requestHash: hashRequest(context, request) };
}

/** Returns undefined when no request has committed under the key. Throws 409 when a different one has. */
export async function findStoredResponse(
  { database }: Context,
  { primaryKey, requestHash }: IdempotencyKey,
): Promise<{ responseBody: string | null } | undefined> {
  const storedRow = await database
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'responseBody'])
    .where((row) => row.and(primaryKey))
    .executeTakeFirst();
  if (storedRow && storedRow.requestHash !== requestHash) {
    throw new ConflictError('idempotency_key_reused', 'Idempotency-Key was used with a different request');
  }
  return storedRow;
}

/** Waits for a concurrent transaction that claimed the same key. Returns false if that one commits. */
async function claimKey(
  { database, now }: Context,
  { primaryKey, requestHash }: IdempotencyKey,
): Promise<boolean> {
  const insertedRow = await database
    .insertInto('idempotencyKeys')
    .values({ ...primaryKey, requestHash, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

/**
 * Claims the key, runs `operation` and stores its result, in one transaction. A repeat returns the stored
 * result. When `operation` throws, the rollback releases the key.
 */
export function runIdempotently<TContext extends Context>(
  context: TContext,
  idempotencyKey: IdempotencyKey | undefined,
  operation: (transaction: TContext) => Promise<string | null>,
): Promise<string | null> {
  return runInTransaction(context, async (transaction) => {
    if (!idempotencyKey) return operation(transaction);
    if (!(await claimKey(transaction, idempotencyKey))) {
      return (await findStoredResponse(transaction, idempotencyKey))?.responseBody ?? null;
    }
    const responseBody = await operation(transaction);
    await transaction.database
      .updateTable('idempotencyKeys')
      .set({ responseBody })
      .where((row) => row.and(idempotencyKey.primaryKey))
      .execute();
    return responseBody;
  });
}

/**
 * For a route whose response cannot be stored with its key. Stores only the id that `createRecord` returns,
 * so that a repeat continues with the same record.
 */
export async function createRecordOnce<TContext extends Context>(
  context: TContext,
  idempotencyKey: IdempotencyKey | undefined,
  createRecord: (transaction: TContext) => Promise<string>,
): Promise<string> {
  const id = await runIdempotently(context, idempotencyKey, createRecord);
  // `clearStoredResponses` has erased it.
  if (id === null) throw new NotFoundError('record', 'of this Idempotency-Key');
  return id;
}

/** The keys stay, so a retried request is still not repeated. It gets an empty response. */
export async function clearStoredResponses(
  { database, unit }: UnitContext,
  searchTexts: string[],
): Promise<void> {
  await sql`
    update idempotency_keys set response_body = null
    where user_id in (
        select id from users where unit_id = ${unit.id} or role = any(${getRolesWithPermission('network.manage')}))
      and exists (select from unnest(${searchTexts}::text[]) as search_text where strpos(response_body, search_text) > 0)
  `.execute(database);
}

// An attendance batch can wait on an offline phone, with its key, for weeks.
const IDEMPOTENCY_KEY_RETENTION_DAYS = 30;

export async function deleteExpiredIdempotencyKeys({ database, now }: Context): Promise<void> {
  await database
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', subDays(now, IDEMPOTENCY_KEY_RETENTION_DAYS))
    .execute();
}
