import { createHash } from 'node:crypto';
import type { Request } from 'express';
import type { RequestContext } from '../context.js';
import { ConflictError, InvalidFieldError } from './errors.js';
import { getRawBody } from './requestInput.js';

const MAX_KEY_LENGTH = 200;

function hashRequest(context: RequestContext, request: Request): string {
  const hash = createHash('sha256').update(`${context.unit.id} ${request.originalUrl} `);
  if (request.file) hash.update(JSON.stringify(request.body)).update(request.file.buffer);
  return hash.update(getRawBody(request)).digest('base64');
}

/**
 * Runs `operation` at most once per Idempotency-Key and returns its JSON. It must be called in the
 * operation's transaction, so that a refusal rolls the key back.
 */
export async function runIdempotently(
  context: RequestContext,
  operationId: string,
  request: Request,
  operation: () => Promise<string | null>,
): Promise<string | null> {
  const key = request.get('Idempotency-Key');
  if (!key) return operation();
  if (key.length > MAX_KEY_LENGTH) {
    throw new InvalidFieldError('Idempotency-Key', 'too_big', `key exceeds ${MAX_KEY_LENGTH} characters`);
  }

  const { database } = context;
  const primaryKey = { userId: context.actor.userId, operationId, key };
  const requestHash = hashRequest(context, request);
  // The insert waits for a concurrent request with the same key to commit or roll back.
  const insertedRow = await database
    .insertInto('idempotencyKeys')
    .values({ ...primaryKey, requestHash, createdAt: context.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();

  if (!insertedRow) {
    const storedRow = await database
      .selectFrom('idempotencyKeys')
      .select(['requestHash', 'responseBody'])
      .where((row) => row.and(primaryKey))
      .executeTakeFirstOrThrow();
    if (storedRow.requestHash !== requestHash) {
      throw new ConflictError('idempotency_key_reused', 'Idempotency-Key was used with a different request');
    }
    return storedRow.responseBody;
  }

  const responseBody = await operation();
  await database
    .updateTable('idempotencyKeys')
    .set({ responseBody })
    .where((row) => row.and(primaryKey))
    .execute();
  return responseBody;
}
