import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { ChipRow } from '@/common/components/controls/Chip';
import { markAppearances, marks } from '../marks';
import type { SyncState } from '../offline/applyOutbox';
import { SyncBadge } from './SyncBadge';

interface MarkCountsProps {
  students: Schemas['RosterStudent'][];
  unmarkedCount: number;
  syncState: SyncState;
}

/** The badges scroll instead of wrapping, so that the rows under them do not move during marking. */
export function MarkCounts({ students, unmarkedCount, syncState }: MarkCountsProps): ReactElement {
  const { t } = useTranslation('attendance');
  return (
    <ChipRow>
      {marks.map((mark) => (
        <Badge
          key={mark}
          tone={markAppearances[mark].tone}
          label={t(`counts.${mark}`, { count: students.filter((student) => student.mark === mark).length })}
        />
      ))}
      {unmarkedCount > 0 ? (
        <Badge label={t('counts.unmarked', { count: unmarkedCount })} />
      ) : (
        <SyncBadge state={syncState} />
      )}
    </ChipRow>
  );
}
