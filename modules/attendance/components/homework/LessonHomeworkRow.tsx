import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useDueLabel } from '@/modules/homework';
import { listQueuedFiles } from '../../offline/applyHomework';
import { useOutbox } from '../../offline/outboxStore';

interface LessonHomeworkRowProps {
  lessonId: string;
  homework: Schemas['LessonHomework'];
  onPress?(): void;
}

export function LessonHomeworkRow({ lessonId, homework, onPress }: LessonHomeworkRowProps): ReactElement {
  const { t } = useTranslation('homework');
  const getDueLabel = useDueLabel();
  const count = homework.links.length + homework.files.length + listQueuedFiles(useOutbox(), lessonId).length;
  return (
    <ListRow
      leading={<IconTile icon="document-text-outline" tone="info" />}
      title={homework.text}
      subtitle={joinDetails(
        t('title'),
        getDueLabel(homework.dueLesson),
        count > 0 && t('attachmentCount', { count }),
      )}
      lineCount={3}
      onPress={onPress}
    />
  );
}
