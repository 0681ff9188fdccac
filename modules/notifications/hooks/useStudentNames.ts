import type { Schemas } from '@/common/api/types';
import { getFirstName } from '@/common/format/text';
import { useSession } from '@/common/session/useSession';

/** The children whom a notification concerns, unless its title names them or it is about the user. */
export function useStudentNames({ students, title }: Schemas['Notification']): string {
  const { user } = useSession();
  return students
    .filter(({ id }) => id !== user.personId)
    .map(({ fullName }) => getFirstName(fullName))
    .filter((name) => !title.includes(name))
    .join(', ');
}
