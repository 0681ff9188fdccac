import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';

interface RelatedStudentRowProps {
  student: Schemas['StudentOverview']['siblings'][number];
  relation: string;
}

/** A sibling on a student's record, or a child on a guardian's. */
export function RelatedStudentRow({ student, relation }: RelatedStudentRowProps): ReactElement {
  const { t } = useTranslation('people');
  return (
    <ListRow
      title={student.fullName}
      subtitle={joinDetails(relation, student.isArchived && t('status.archived'), ...student.classNames)}
      leading={<Avatar name={student.fullName} />}
      onPress={() => router.push(`/people/${student.id}`)}
    />
  );
}
