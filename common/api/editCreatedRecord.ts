import { z } from 'zod';
import type { SavedAttempt } from './hooks/useIdempotentMutation';
import { requestApi } from './requestApi';
import type { paths } from './schema.generated';
import type { ApiInput, ApiPath } from './types';

/** Each PATCH route accepts every editable field of its POST route, and returns the same record. */
export const updatePathByCreatePath: Partial<Record<keyof paths, ApiPath<'patch'>>> = {
  '/classes': '/classes/{id}',
  '/classes/{id}/assessments': '/assessments/{id}',
  '/expenses': '/expenses/{id}',
  '/leads': '/leads/{id}',
  '/payers': '/payers/{id}',
  '/people': '/people/{id}',
  '/tasks': '/tasks/{id}',
  '/units': '/units/{id}',
};

const inputSchema = z.object({ body: z.record(z.string(), z.unknown()) });
const recordSchema = z.looseObject({ id: z.string() });
const newRecordSchema = z.looseObject({ id: z.undefined().optional() });

/** A nested record that the saved attempt created, such as a guardian, is updated through its id. */
function toUpdateValue(value: unknown, sentValue: unknown, storedValue: unknown): unknown {
  const newRecord = newRecordSchema.safeParse(value).data;
  if (!newRecord || !newRecordSchema.safeParse(sentValue).success) return value ?? null;
  return { ...newRecord, id: recordSchema.safeParse(storedValue).data?.id };
}

/** Updates the record that `saved` created with the fields in which `input` differs from it. */
export async function editCreatedRecord<TInput, TOutput>(
  updatePath: ApiPath<'patch'>,
  saved: SavedAttempt<TInput, TOutput>,
  input: TInput,
): Promise<TOutput> {
  const record = recordSchema.parse(saved.output);
  const sentBody = inputSchema.parse(saved.input).body;
  const { body } = inputSchema.parse(input);
  const changes = Object.keys({ ...sentBody, ...body })
    .filter((name) => JSON.stringify(body[name]) !== JSON.stringify(sentBody[name]))
    .map((name) => [name, toUpdateValue(body[name], sentBody[name], record[name])]);
  const update = { path: { id: record.id }, body: Object.fromEntries(changes) };
  return (await requestApi('patch', updatePath, update as ApiInput<'patch', typeof updatePath>)) as TOutput;
}
