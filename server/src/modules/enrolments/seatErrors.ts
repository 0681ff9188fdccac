import { ConflictError } from '../../errors/httpErrors.js';
import type { ClassRow } from '../classes/index.js';

export function createAlreadyEnrolledError(
  { id, name: className }: ClassRow,
  studentId: string,
): ConflictError {
  return new ConflictError('already_enrolled', `studentId ${studentId} is active in classId ${id}`, {
    className,
  });
}

export function createClassFullError({ id, name: className, capacity }: ClassRow): ConflictError {
  return new ConflictError('class_full', `classId ${id} is at capacity ${capacity}`, {
    capacity,
    count: capacity,
    className,
  });
}
