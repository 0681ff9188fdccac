import type { Schemas } from '@/common/api/types';
import type { Tone } from '@/common/theme';

export const toneByMoveStatus: Record<Schemas['StudentMove']['status'], Tone> = {
  pending: 'warning',
  accepted: 'success',
  declined: 'error',
  withdrawn: 'neutral',
};
