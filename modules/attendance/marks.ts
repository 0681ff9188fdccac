import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';

export type Mark = Schemas['AttendanceMark'];

/** In ascending tie-break order, which is also the order of the toggles. */
export const marks: Mark[] = ['present', 'late', 'absent'];

export const markAppearances = {
  present: { icon: 'checkmark', tone: 'success' },
  late: { icon: 'time-outline', tone: 'warning' },
  absent: { icon: 'close', tone: 'error' },
} as const satisfies Record<Mark, { icon: IconName; tone: string }>;
