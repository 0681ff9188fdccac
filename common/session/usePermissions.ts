import type { Schemas } from '../api/types';
import { useSession } from './useSession';

export type Permission = Schemas['Permission'];

/** What the server lets the user do. Show a control only when its route's permission is granted. */
export function usePermissions(): { hasPermission: (permission: Permission) => boolean } {
  const { permissions } = useSession().user;
  return { hasPermission: (permission) => permissions.includes(permission) };
}
