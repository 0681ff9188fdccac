import { z } from 'zod';
import { HttpError } from '../../errors/httpErrors.js';

const fieldErrorsSchema = z.array(z.object({ field: z.string(), reason: z.string() }));

/** Runs `operation` for the family member at `path`, such as `learners.1`, and names it in any refusal. */
export async function runForMember<TResult>(
  path: string,
  operation: () => Promise<TResult>,
): Promise<TResult> {
  try {
    return await operation();
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    const fields = fieldErrorsSchema
      .safeParse(error.details.fields)
      .data?.map(({ field, reason }) => ({ field: `${path}.${field}`, reason }));
    throw new HttpError(error.status, error.code, `${path}: ${error.message}`, {
      ...error.details,
      path,
      fields,
    });
  }
}
