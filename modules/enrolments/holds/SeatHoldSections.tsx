import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { RowMenuButton } from '@/common/components/controls/IconButton';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { QueryFallback } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { LevelTile } from '@/modules/classes';
import { ExtendHoldSheet } from './ExtendHoldSheet';
import { HoldActionSheet } from './HoldActionSheet';
import { useDescribeHold } from './useDescribeHold';
import { useHoldMutations } from './useHoldMutations';
import { useSeatHolds } from './useSeatHolds';

type SeatHold = Schemas['SeatHold'];

const kinds = ['renewal', 'waiting_list'] as const;
const statusOrder: SeatHold['status'][] = ['held', 'waiting', 'expired', 'declined'];

interface SeatHoldSectionsProps {
  holds: ApiList<SeatHold>;
  /** The side of a hold that its row names. */
  subject: 'student' | 'class';
}

/** Staff's view of the renewal offers and the waiting list. It shows nothing when there are none. */
export function SeatHoldSections({ holds: { items, query }, subject }: SeatHoldSectionsProps): ReactElement {
  const { t } = useTranslation('seatHolds');
  const { formatDateTime } = useFormatter();
  const describeHold = useDescribeHold();
  const isNarrowScreen = useIsNarrowScreen();
  const mutations = useHoldMutations();
  const [openSheet, setOpenSheet] = useState<{ name: 'menu' | 'extend'; hold: SeatHold } | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const sortedHolds = [...items].sort(
    (first, second) => statusOrder.indexOf(first.status) - statusOrder.indexOf(second.status),
  );

  function renderRow(hold: SeatHold): ReactElement {
    const isStudent = subject === 'student';
    const title = isStudent ? hold.studentName : hold.className;
    const leading = isStudent ? <Avatar name={title} /> : <LevelTile level={hold.level} />;
    const waitingSince = hold.status === 'waiting' && t('since', { date: formatDateTime(hold.createdAt) });
    return (
      <ListRow
        key={hold.id}
        title={title}
        subtitle={joinDetails(describeHold(hold), waitingSince)}
        subtitleColor={hold.status === 'held' ? 'warning' : undefined}
        lineCount={2}
        leading={!isNarrowScreen && leading}
        action={
          <RowMenuButton
            label={t('menuLabel', { name: title })}
            onPress={() => setOpenSheet({ name: 'menu', hold })}
          />
        }
        onPress={() => router.push(isStudent ? `/people/${hold.studentId}` : `/classes/${hold.classId}`)}
      />
    );
  }

  function renderSection(kind: SeatHold['kind']): ReactElement | null {
    const rows = sortedHolds.filter((hold) => hold.kind === kind).map(renderRow);
    if (rows.length === 0) return null;
    return (
      <Section key={kind} title={t(`kinds.${kind}`)}>
        <RowGroup>{rows}</RowGroup>
      </Section>
    );
  }

  if (query.isLoadingError) return <QueryFallback query={query} />;
  return (
    <>
      {kinds.map(renderSection)}
      {openSheet?.name === 'menu' && (
        <HoldActionSheet
          hold={openSheet.hold}
          mutations={mutations}
          onExtend={() => setOpenSheet({ ...openSheet, name: 'extend' })}
          onClose={closeSheet}
        />
      )}
      {openSheet?.name === 'extend' && <ExtendHoldSheet hold={openSheet.hold} onClose={closeSheet} />}
    </>
  );
}

export function StudentSeatHolds({ studentId }: { studentId: string }): ReactElement {
  return <SeatHoldSections holds={useSeatHolds({ studentId })} subject="class" />;
}
