import type { Schemas } from '@/common/api/types';

export const personStatuses: Schemas['PersonStatus'][] = ['active', 'paused', 'left'];
