import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Badge } from '@/common/components/content/Badge';
import { Notice } from '@/common/components/content/Notice';
import { RecordHeading } from '@/common/components/layout/RecordHeading';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';

export function PersonHeading({ person }: { person: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation('people');
  const { getToday } = useFormatter();
  const restorePerson = useApiMutation('post', '/people/{id}/restore', {
    onSuccess: () => showToast(t('toasts.restored', { name: person.fullName })),
    onError: showErrorToast,
  });
  const details = joinDetails(
    person.birthDate
      ? t('age', { age: differenceInYears(parseISO(getToday()), parseISO(person.birthDate)) })
      : t(`kind.${person.kind}`),
    person.guardianName && t('guardian.summary', { name: person.guardianName }),
  );

  return (
    <>
      <RecordHeading
        leading={<Avatar name={person.fullName} size="large" />}
        title={person.fullName}
        subtitle={details}
        badge={person.status !== 'active' && <Badge label={t(`status.${person.status}`)} />}
      />
      {person.anonymizedAt && <Notice icon="eye-off-outline" message={t('anonymizedNotice')} />}
      {person.archivedAt && !person.anonymizedAt && (
        <Notice
          icon="archive-outline"
          message={t('archivedNotice')}
          action={{
            label: t('restore'),
            isLoading: restorePerson.isPending,
            onPress: () => restorePerson.mutate({ path: { id: person.id } }),
          }}
        />
      )}
    </>
  );
}
