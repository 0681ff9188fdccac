import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';
import { Button } from '@/common/components/controls/Button';
import { ActionCard } from '@/common/components/layout/ActionCard';
import { Row } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { formatDuration } from '@/common/format/duration';
import { joinDetails } from '@/common/format/text';
import { useLessonFormatter } from '../hooks/useLessonFormatter';

type LessonRequest = Schemas['LessonRequest'];

const PAGE_SIZE = 5;

const iconByKind: Record<LessonRequest['kind'], IconName> = {
  book: 'add-circle-outline',
  move: 'swap-horizontal-outline',
  cancel: 'close-circle-outline',
};

function RequestButton({ id, action }: { id: string; action: Schemas['LessonRequestAction'] }): ReactElement {
  const { t } = useTranslation('hourPackages');
  const answer = useApiMutation('post', `/lesson-requests/{id}/${action}`, {
    onSuccess: () => showToast(t(`requests.done.${action}`)),
    onError: showErrorToast,
  });
  return (
    <Button
      label={t(`requests.actions.${action}`)}
      variant={action === 'confirm' ? 'primary' : 'tonal'}
      size="small"
      grows
      needsConnection
      ignoresDoubleTap
      isLoading={answer.isPending}
      onPress={() => answer.mutate({ path: { id } })}
    />
  );
}

function RequestCard({ request }: { request: LessonRequest }): ReactElement {
  const { t } = useTranslation('hourPackages');
  const { formatLessonTime } = useLessonFormatter();
  const { id, kind, lesson, isLate, allowedActions, studentName, teacherName } = request;
  const isOwn = allowedActions.includes('withdraw');
  const time = formatLessonTime(request);
  const duration = formatDuration(request.minutes);
  return (
    <ActionCard
      icon={iconByKind[kind]}
      tone={kind === 'cancel' ? 'warning' : 'accent'}
      title={t(`requests.${isOwn ? 'own' : 'titles'}.${kind}`, { name: studentName })}
      message={joinDetails(
        kind === 'move' && lesson ? t('requests.fromTo', { from: formatLessonTime(lesson), to: time }) : time,
        kind === 'cancel' ? t(isLate ? 'requests.late' : 'requests.timely', { duration }) : duration,
        isOwn && t('requests.waiting', { name: teacherName }),
      )}
    >
      <Row gap="sm" align="stretch" wraps>
        {(['decline', 'confirm', 'withdraw'] as const)
          .filter((action) => allowedActions.includes(action))
          .map((action) => (
            <RequestButton key={action} id={id} action={action} />
          ))}
      </Row>
    </ActionCard>
  );
}

/** The pending requests of one package, or of all that the user sees. It shows nothing when there are none. */
export function LessonRequests({ packageId }: { packageId?: string }): ReactElement | null {
  const { t } = useTranslation('hourPackages');
  const requests = useApiList('/lesson-requests', { query: { packageId, limit: PAGE_SIZE } });
  if (requests.items.length === 0) return null;
  return (
    <Section title={t(packageId ? 'sections.requests' : 'sections.lessonRequests')}>
      {requests.items.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      <LoadMoreButton list={requests} />
    </Section>
  );
}
