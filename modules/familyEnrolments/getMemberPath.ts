import { z } from 'zod';
import { ApiError } from '@/common/api/ApiError';

const memberPathSchema = z.templateLiteral([z.enum(['adults', 'learners']), '.', z.number()]);
export type MemberPath = z.infer<typeof memberPathSchema>;

/** The family member whom the server's refusal concerns, such as `learners.1`. */
export function getMemberPath(error: unknown): MemberPath | undefined {
  return error instanceof ApiError ? memberPathSchema.safeParse(error.details.path).data : undefined;
}
