import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '@/common/api/queryClient';
import { requestApi } from '@/common/api/requestApi';
import type { Schemas } from '@/common/api/types';
import { useApiList } from '@/common/api/useApiList';
import { useIdempotentMutation } from '@/common/api/useIdempotentMutation';
import { PagedList } from '@/common/components/PagedList';
import { Screen } from '@/common/components/Screen';
import { Text } from '@/common/components/Text';
import { EmptyState } from '@/common/feedback/EmptyState';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { AtRiskRow } from '../components/AtRiskRow';
import { describeReason } from '../describeReason';

export function AtRiskScreen(): ReactElement {
  const { t } = useTranslation('atRisk');
  const students = useApiList('/reports/at-risk', {});
  const createTask = useIdempotentMutation(
    {
      getSubmissionId: ({ studentId }: Schemas['AtRiskStudent']) => studentId,
      sendInput({ studentId, fullName, unitId, reasons }, idempotencyKey) {
        // The note is stored, so it has none of the no-break spaces that joinDetails adds for display.
        const note = reasons
          .map((reason) => [describeReason(reason), reason.className].filter(Boolean).join(' · '))
          .join('\n');
        const body = { studentId, title: t('taskTitle', { name: fullName }), note };
        // A franchisor sees every unit's students here, so the request names the student's unit.
        return requestApi('post', '/tasks', { body }, { unitId, idempotencyKey });
      },
    },
    {
      async onSuccess() {
        showToast(t('taskCreated'));
        // Waiting for the refetch keeps the button disabled until the row shows its task.
        await queryClient.invalidateQueries();
      },
      onError: showErrorToast,
    },
  );

  return (
    <Screen title={t('title')}>
      <PagedList
        list={students}
        getKey={(student) => student.studentId}
        header={
          students.items.length > 0 && (
            <Text variant="secondary" color="secondaryText">
              {t('explanation')}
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
        empty={<EmptyState icon="happy" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}
