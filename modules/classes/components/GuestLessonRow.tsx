import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { LevelTile } from './LevelTile';

interface GuestLessonRowProps {
  lesson: Schemas['GuestLesson'];
  onPress(): void;
}

/** A lesson with a free seat for a trial or a make-up. */
export function GuestLessonRow({ lesson, onPress }: GuestLessonRowProps): ReactElement {
  const { t } = useTranslation('trials');
  const hasLevelTile = !useIsNarrowScreen();
  return (
    <ListRow
      title={lesson.className}
      subtitle={joinDetails(lesson.start, lesson.teacherName)}
      leading={hasLevelTile && <LevelTile level={lesson.level} />}
      trailing={<Badge tone="success" label={t('picker.seatCount', { count: lesson.freeSeatCount })} />}
      onPress={onPress}
    />
  );
}
