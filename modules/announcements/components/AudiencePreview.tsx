import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Card, RowGroup } from '@/common/components/layout/Card';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { StudentReachRow } from './StudentReachRow';

export function AudiencePreview({ preview }: { preview: Schemas['AnnouncementPreview'] }): ReactElement {
  const { t } = useTranslation(['announcements', 'errors']);
  const { formatNumber } = useFormatter();
  const list = useDisclosure();
  const { studentCount, unreachedStudentCount, students } = preview;
  if (studentCount === 0) return <Notice tone="warning" message={t('errors:audience_empty')} />;

  return (
    <>
      <Card>
        <Text variant="row">
          {t('preview.families', { count: studentCount, total: formatNumber(studentCount) })}
        </Text>
        <DetailRow label={t('preview.app')} value={formatNumber(preview.appCount)} />
        <DetailRow label={t('preview.whatsApp')} value={formatNumber(preview.whatsAppCount)} />
        <DetailRow label={t('preview.email')} value={formatNumber(preview.emailCount)} />
        {unreachedStudentCount > 0 && (
          <Notice tone="warning" message={t('preview.unreached', { count: unreachedStudentCount })} />
        )}
        <Button
          variant="text"
          size="small"
          label={t(list.isOpen ? 'preview.hide' : 'preview.show')}
          onPress={list.isOpen ? list.close : list.open}
        />
      </Card>
      {list.isOpen && (
        <RowGroup>
          {students.map((student) => (
            <StudentReachRow key={student.id} student={student} />
          ))}
        </RowGroup>
      )}
      {list.isOpen && students.length < studentCount && (
        <Text variant="secondary" color="secondaryText" align="center">
          {t('preview.more', { total: formatNumber(studentCount - students.length) })}
        </Text>
      )}
    </>
  );
}
