import { getFirstName } from '@/common/format/text';
import { useSession } from '@/common/session/useSession';

/** Returns a function that gives a student's first name, or false to the student themselves. */
export function useStudentLabel(): (student: { studentId: string; studentName: string }) => string | false {
  const { user } = useSession();
  return ({ studentId, studentName }) => studentId !== user.personId && getFirstName(studentName);
}
