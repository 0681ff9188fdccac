import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/common/components/content/Notice';
import { useFormatter } from '@/common/format/useFormatter';
import { useOpenRecord } from '@/common/hooks/useOpenRecord';
import { useSession } from '@/common/session/useSession';
import { useOutbox } from '../offline/outboxStore';

/** Links to each of the user's drafts, except those of the lessons that the screen already lists. */
export function DraftNotices({ listedLessonIds = [] }: { listedLessonIds?: string[] }): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatDate } = useFormatter();
  const { audience, unit } = useSession();
  const openRecord = useOpenRecord();
  // Inside another unit, a franchisor's lesson would answer 404 and its draft would look orphaned.
  const drafts = Object.entries(useOutbox().draftByLessonId).filter(
    ([lessonId, { unitId }]) =>
      !listedLessonIds.includes(lessonId) && (audience === 'network' || unitId === unit.id),
  );
  return (
    <>
      {drafts.map(([lessonId, { unitId, className, date }]) => (
        <Notice
          key={lessonId}
          icon="create-outline"
          tone="warning"
          message={t('draft.unsaved', { className, date: formatDate(date, 'short') })}
          action={{
            label: t('draft.review'),
            onPress: () => openRecord({ entity: 'lesson', entityId: lessonId, unitId }),
          }}
        />
      ))}
    </>
  );
}
