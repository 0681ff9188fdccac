import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { usePermissions } from '@/common/session/usePermissions';
import { describeResultMetrics, ResultBadge } from '@/modules/enrolments';

export function ClosingResults({ preview }: { preview: Schemas['ClosingPreview'] }): ReactElement {
  const { t } = useTranslation('terms');
  const { hasPermission } = usePermissions();
  const { formatScore, formatNumber } = useFormatter();
  const hasAvatars = !useIsNarrowScreen();
  if (preview.results.length === 0) return <Notice message={t('closing.noStudents')} />;

  function describeResult(student: Schemas['StudentResult']): string {
    if (!student.result) return t('closing.noMetrics');
    const lines = [
      describeResultMetrics(student),
      student.isGradeBelowMinimum && t('closing.lowGrade'),
      student.isAttendanceBelowMinimum && t('closing.lowAttendance'),
    ];
    return lines.filter(Boolean).join('\n');
  }

  return (
    <Section
      title={t('closing.results')}
      action={
        hasPermission('settings.manage')
          ? { label: t('criteria.short'), onPress: () => router.push('/settings/passing') }
          : undefined
      }
    >
      <Text variant="secondary" color="secondaryText">
        {t('closing.criteria', {
          grade: formatScore(preview.passingGrade),
          percent: formatNumber(preview.minimumAttendancePct),
        })}
      </Text>
      <RowGroup>
        {preview.results.map((student) => (
          <ListRow
            key={student.enrolmentId}
            title={student.studentName}
            subtitle={describeResult(student)}
            lineCount={4}
            leading={hasAvatars && <Avatar name={student.studentName} />}
            trailing={<ResultBadge result={student.result} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
