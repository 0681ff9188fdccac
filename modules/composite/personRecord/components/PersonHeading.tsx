import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { Notice } from '@/common/components/content/Notice';
import { RecordHeading } from '@/common/components/layout/RecordHeading';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { UploadStatus } from '@/common/feedback/UploadStatus';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { PersonPhoto, usePhotoUpload } from '@/modules/people';

export function PersonHeading({ person }: { person: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation('people');
  const { getToday, formatDate } = useFormatter();
  const photoUpload = usePhotoUpload(person.id);
  const courses =
    useApiQuery(
      '/students/{id}/transcript',
      { path: { id: person.id } },
      { enabled: person.kind === 'student' },
    ).data?.items ?? [];
  const [startDate] = courses.map((course) => course.startDate).sort();
  const restorePerson = useApiMutation('post', '/people/{id}/restore', {
    onSuccess: () => showToast(t('toasts.restored', { name: person.fullName })),
    onError: showErrorToast,
  });
  const details = joinDetails(
    person.birthDate
      ? t('age', { age: differenceInYears(parseISO(getToday()), parseISO(person.birthDate)) })
      : t(`kind.${person.kind}`),
    ...courses.filter(({ status }) => status === 'active').map(({ className }) => className),
    startDate && t('since', { month: formatDate(startDate, 'shortMonth'), year: startDate.slice(0, 4) }),
  );

  return (
    <>
      <RecordHeading
        leading={<PersonPhoto person={person} upload={photoUpload} />}
        title={person.fullName}
        subtitle={details}
        badge={person.status !== 'active' && <Badge label={t(`status.${person.status}`)} />}
      />
      <UploadStatus upload={photoUpload} />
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
