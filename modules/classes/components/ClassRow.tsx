import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { Text } from '@/common/components/content/Text';
import { ListRow } from '@/common/components/lists/ListRow';
import { formatRoom } from '@/common/format/room';
import { getFirstName, joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { ClassStatusBadge } from './ClassStatusBadge';
import { LevelTile } from './LevelTile';

interface ClassRowProps {
  schoolClass: Schemas['ClassSummary'];
  /** In one teacher's list, the room takes the place of the teacher's name. */
  hidesTeacher?: boolean;
  /** Replaces the count of seats. */
  trailing?: ReactElement;
  onPress(): void;
}

export function ClassRow({ schoolClass, hidesTeacher, trailing, onPress }: ClassRowProps): ReactElement {
  const { t } = useTranslation('classes');
  const { formatSlots, formatDate } = useFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const { name, level, status, studentCount, capacity } = schoolClass;
  const timing = {
    upcoming: joinDetails(
      t('startsOn', { date: formatDate(schoolClass.startDate, 'short') }),
      formatSlots(schoolClass.slots),
    ),
    running: formatSlots(schoolClass.slots),
    ended: formatSlots(schoolClass.slots),
    closed: formatDate(schoolClass.endDate, 'month'),
  };

  function renderTrailing(): ReactElement {
    if (status === 'ended' || status === 'closed') return <ClassStatusBadge status={status} />;
    if (schoolClass.freeSeatCount === 0) return <Badge label={t('full')} tone="accent" />;
    return (
      <Text
        variant="secondary"
        color="secondaryText"
        isTabular
        aria-label={t('seatsTaken', { studentCount, capacity })}
      >
        {`${studentCount}/${capacity}`}
      </Text>
    );
  }

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        timing[status],
        hidesTeacher ? formatRoom(schoolClass.room) : getFirstName(schoolClass.teacherName),
      )}
      lineCount={trailing ? 2 : 1}
      leading={!isNarrowScreen && <LevelTile level={level} />}
      trailing={trailing ?? renderTrailing()}
      onPress={onPress}
    />
  );
}
