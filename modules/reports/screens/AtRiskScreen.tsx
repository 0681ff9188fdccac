import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useIdempotentMutation } from '@/common/api/hooks/useIdempotentMutation';
import { queryClient } from '@/common/api/queryClient';
import { requestApi } from '@/common/api/requestApi';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Screen } from '@/common/components/layout/Screen';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { AtRiskRow } from '../components/AtRiskRow';
import { describeReason } from '../describeReason';

export function AtRiskScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const students = useApiList('/reports/at-risk', {});
  const createTask = useIdempotentMutation(
    {
      getSubmissionId: ({ studentId }: Schemas['AtRiskStudent']) => studentId,
      sendInput({ studentId, fullName, unitId, reasons }, idempotencyKey) {
        // The note is stored, so it has none of the no-break spaces that joinDetails adds for display.
        const note = reasons
          .map((reason) => [describeReason(reason), reason.className].filter(Boolean).join(' · '))
          .join('\n');
        const body = { studentId, title: t('atRisk.taskTitle', { name: fullName }), note };
        // A franchisor sees every unit's students here, so the request names the student's unit.
        return requestApi('post', '/tasks', { body }, { unitId, idempotencyKey });
      },
    },
    {
      async onSuccess() {
        showToast(t('atRisk.taskCreated'));
        // Waiting for the refetch keeps the button disabled until the row shows its task.
        await queryClient.invalidateQueries();
      },
      onError: showErrorToast,
    },
  );

  return (
    <Screen title={t('atRisk.title')}>
      <PagedList
        list={students}
        getKey={(student) => student.studentId}
        header={
          students.items.length > 0 && (
            <Text variant="secondary" color="secondaryText">
              {t('atRisk.explanation')}
            </Text>
          )
        }
        renderRow={(student) => (
          <AtRiskRow
            student={student}
            isCreatingTask={createTask.isPending && createTask.variables.studentId === student.studentId}
            onCreateTask={() => createTask.mutate(student)}
          />
        )}
        empty={<EmptyState icon="happy" title={t('atRisk.emptyTitle')} message={t('atRisk.emptyMessage')} />}
      />
    </Screen>
  );
}
