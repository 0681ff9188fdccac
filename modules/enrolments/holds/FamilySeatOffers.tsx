import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { getFirstName, joinDetails } from '@/common/format/text';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useDescribeHold } from './useDescribeHold';
import { useSeatHolds } from './useSeatHolds';

/** The family's held seats, then its places on waiting lists. It shows nothing when there are none. */
export function FamilySeatOffers(): ReactElement | null {
  const { t } = useTranslation('seatHolds');
  const describeHold = useDescribeHold();
  const isNarrowScreen = useIsNarrowScreen();
  const { items } = useSeatHolds();

  function renderRow(hold: Schemas['SeatHold']): ReactElement {
    const isHeld = hold.status === 'held';
    const leading = isHeld ? (
      <IconTile icon="ticket-outline" tone="success" />
    ) : (
      <IconTile icon="hourglass-outline" />
    );
    return (
      <ListRow
        key={hold.id}
        title={t(`family.${isHeld ? hold.kind : 'waiting'}`, { name: getFirstName(hold.studentName) })}
        subtitle={joinDetails(hold.className, describeHold(hold))}
        lineCount={2}
        leading={!isNarrowScreen && leading}
        onPress={() => router.push(`/seat-holds/${hold.id}`)}
      />
    );
  }

  if (items.length === 0) return null;
  return (
    <RowGroup>
      {items.filter(({ status }) => status === 'held').map(renderRow)}
      {items.filter(({ status }) => status === 'waiting').map(renderRow)}
    </RowGroup>
  );
}
