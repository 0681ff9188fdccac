import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiImage } from '@/common/api/hooks/useApiImage';
import type { Schemas } from '@/common/api/types';
import { EnlargeableImage } from '@/common/components/content/EnlargeableImage';
import { Text } from '@/common/components/content/Text';
import { Column } from '@/common/components/layout/Layout';
import { useFormatter } from '@/common/format/useFormatter';

export interface StudentWorkProps {
  homeworkId: string;
  student: Schemas['HomeworkStudent'];
}

export function SubmittedWork({ homeworkId, student }: StudentWorkProps): ReactElement | null {
  const { t } = useTranslation('homework');
  const { formatDateTime } = useFormatter();
  const { studentId, text, photoKey, submittedAt } = student;
  const path = { id: homeworkId, studentId };
  const photoQuery = useApiImage('/homework/{id}/students/{studentId}/photo', { path }, photoKey);
  if (!submittedAt) return null;
  return (
    <Column gap="sm">
      {text ? <Text>{text}</Text> : null}
      {photoKey ? <EnlargeableImage query={photoQuery} /> : null}
      <Text variant="secondary" color="secondaryText">
        {t('submittedAt', { time: formatDateTime(submittedAt) })}
      </Text>
    </Column>
  );
}
