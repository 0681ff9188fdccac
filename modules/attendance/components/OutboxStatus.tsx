import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { checkConnectivity } from '@/common/api/connectivity';
import { Notice } from '@/common/components/content/Notice';
import { useOutbox } from '../offline/outboxStore';
import { syncOutbox } from '../offline/syncOutbox';
import { RefusalCard } from './RefusalCard';

/** The user's waiting and refused attendance, or only one lesson's. Renders nothing when there is none. */
export function OutboxStatus({ lessonId }: { lessonId?: string }): ReactElement {
  const { t } = useTranslation('attendance');
  const batches = useOutbox().batches.filter((batch) => !lessonId || batch.lessonId === lessonId);
  const waitingLessonIds = new Set(batches.filter((batch) => !batch.refusal).map((batch) => batch.lessonId));

  return (
    <>
      {waitingLessonIds.size > 0 && (
        <Notice
          icon="phone-portrait-outline"
          message={lessonId ? t('sync.lessonWaiting') : t('sync.waiting', { count: waitingLessonIds.size })}
          action={{ label: t('sync.now'), onPress: () => checkConnectivity().then(syncOutbox) }}
        />
      )}
      {batches
        .filter((batch) => batch.refusal)
        .map((batch) => (
          <RefusalCard key={batch.idempotencyKey} batch={batch} />
        ))}
    </>
  );
}
