import { createHash } from 'node:crypto';
import type { Request } from 'express';
import { runInTransaction, type RequestContext } from '../context.js';
import { ConflictError, InvalidFieldError } from './errors.js';
import { getRawBody } from './requestInput.js';

const MAX_KEY_LENGTH = 200;

function hashRequest(context: RequestContext, request: Request): string {
  const hash = createHash('sha256').update(`${context.unit.id} ${request.originalUrl} `);
  if (request.file) hash.update(JSON.stringify(request.body)).update(request.file.buffer);
  return hash.update(getRawBody(request)).digest('base64');
}

/**
 * Runs `operation` in a transaction and returns its JSON. It commits at most once per Idempotency-Key: a repeat
 * is rolled back and gets the stored JSON.
 */
export async function runIdempotently(
  context: RequestContext,
  operationId: string,
  request: Request,
  operation: (transaction: RequestContext) => Promise<string | null>,
): Promise<string | null> {
  const key = request.get('Idempotency-Key');
  if (!key) return runInTransaction(context, operation);
  if (key.length > MAX_KEY_LENGTH) {
    throw new InvalidFieldError('Idempotency-Key', 'too_big', `key exceeds ${MAX_KEY_LENGTH} characters`);
  }

  const primaryKey = { userId: context.actor.userId, operationId, key };
  const requestHash = hashRequest(context, request);
  try {
    return await runInTransaction(context, async (transaction) => {
      const responseBody = await operation(transaction);
      // The insert waits for a concurrent request with the same key, and fails if that one commits.
      await transaction.database
        .insertInto('idempotencyKeys')
        .values({ ...primaryKey, requestHash, responseBody, createdAt: context.now })
        .execute();
      return responseBody;
    });
  } catch (error) {
    // A repeat fails on its key, or earlier, when a rule refuses the same change twice.
    const storedRow = await context.database
      .selectFrom('idempotencyKeys')
      .select(['requestHash', 'responseBody'])
      .where((row) => row.and(primaryKey))
      .executeTakeFirst();
    if (!storedRow) throw error;
    if (storedRow.requestHash !== requestHash) {
      throw new ConflictError('idempotency_key_reused', 'Idempotency-Key was used with a different request');
    }
    return storedRow.responseBody;
  }
}
