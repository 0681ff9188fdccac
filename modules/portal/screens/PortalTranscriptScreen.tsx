import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentTranscript } from '@/modules/transcript/components/StudentTranscript';
import { ClassRecord } from '../components/ClassRecord';
import { PortalScreen } from '../components/PortalScreen';

export function PortalTranscriptScreen(): ReactElement {
  const { t } = useTranslation('portal');
  return (
    <PortalScreen title={t('transcript.title')}>
      {(student) => (
        <StudentTranscript
          studentId={student.id}
          renderDetails={(item) => <ClassRecord studentId={student.id} item={item} />}
        />
      )}
    </PortalScreen>
  );
}
