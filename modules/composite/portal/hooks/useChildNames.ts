import { useSession } from '@/common/session/useSession';
import { getShortName } from '../getShortName';
import { usePortalStudent } from './usePortalStudent';

/** Returns a function that names the children in `studentIds`. It names nobody to a student. */
export function useChildNames(): (studentIds: string[]) => string {
  const { user } = useSession();
  const children = usePortalStudent().query.data?.students.filter(({ id }) => id !== user.personId) ?? [];
  const fullNames = children.map(({ fullName }) => fullName);
  return (studentIds) =>
    children
      .filter(({ id }) => studentIds.includes(id))
      .map(({ fullName }) => getShortName(fullName, fullNames))
      .join(', ');
}
