import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { toCalendarDate } from '@/common/format/calendar';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import type { Schemas } from '@/common/api/types';
import { toneByMoveStatus } from '../moveAppearance';

/** The student's latest move out of or into their unit. Nothing when there is none. */
export function LatestMove({ student }: { student: Schemas['Person'] }): ReactElement | null {
  const { t } = useTranslation('studentMoves');
  const { formatDate } = useFormatter();
  const move = useApiQuery('/students/{id}/move', { path: { id: student.id } }).data?.latestMove;
  if (!move || move.status === 'withdrawn') return null;
  const title =
    move.toUnitId === student.unitId
      ? t('summary.arrived', { unit: move.unitName })
      : t(`summary.${move.status}`, { unit: move.toUnitName });
  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={joinDetails(
          formatDate(toCalendarDate(new Date(move.updatedAt)), 'short'),
          move.declineReason,
        )}
        lineCount={2}
        leading={<IconTile icon="swap-horizontal-outline" tone={toneByMoveStatus[move.status]} />}
        onPress={() => router.push(`/student-moves/${move.id}`)}
      />
    </RowGroup>
  );
}
