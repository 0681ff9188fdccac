import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/common/components/content/Notice';
import { useFormatter } from '@/common/format/useFormatter';
import { describeMarks } from '../describeMarks';
import { useDiscardDraft } from '../hooks/useDiscardDraft';
import { useOutbox } from '../offline/outboxStore';

/** Offers to discard the draft of a lesson that was deleted, or given to another teacher. */
export function OrphanedDraftNotice({ lessonId }: { lessonId: string }): ReactElement | null {
  const { t } = useTranslation(['attendance', 'common']);
  const { formatDate } = useFormatter();
  const draft = useOutbox().draftByLessonId[lessonId];
  const confirmDiscard = useDiscardDraft(lessonId);
  if (!draft) return null;

  const reason = t('draft.orphaned', { className: draft.className, date: formatDate(draft.date, 'short') });
  return (
    <Notice
      tone="warning"
      message={[reason, ...describeMarks(draft.marks)].join('\n')}
      action={{ label: t('common:discard.confirm'), onPress: confirmDiscard }}
    />
  );
}
