import { router } from 'expo-router';
import type { Schemas } from '@/common/api/types';

/** The route parameters of the invitation form. */
export type InvitationParams = {
  role: Schemas['Role'];
  personId?: string;
  guardianId?: string;
  unitId?: string;
  unitName?: string;
};

export function openInvitation(params: InvitationParams): void {
  router.push({ pathname: '/users/invite', params });
}
