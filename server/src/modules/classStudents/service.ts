import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { listHomework } from '../homework/index.js';
import { findClassStudent } from './queries.js';
import type { ClassStudent } from './schemas.js';

const HOMEWORK_COUNT = 8;

export async function getClassStudent(
  context: UnitContext,
  classId: string,
  studentId: string,
): Promise<ClassStudent> {
  const [student, homework] = await Promise.all([
    findClassStudent(context, classId, studentId),
    listHomework(context, { classId, studentId, limit: HOMEWORK_COUNT }),
  ]);
  if (!student) throw new NotFoundError('student', studentId);
  return { ...student, homework: homework.items };
}
