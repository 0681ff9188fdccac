import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { StatTile } from '@/common/components/content/StatTile';
import { Button } from '@/common/components/controls/Button';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { RowGroup } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { QueryView } from '@/common/feedback/QueryView';
import { useFormatter } from '@/common/format/useFormatter';
import { GradebookAssessments } from '../components/GradebookAssessments';
import { GradebookStudents } from '../components/GradebookStudents';

const views = ['assessments', 'students'] as const;

export function GradebookScreen(): ReactElement {
  const { t } = useTranslation(['grades', 'progress']);
  const { formatNumber, formatPercent, formatScore } = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [view, setView] = useState<(typeof views)[number]>('assessments');
  const gradebookQuery = useApiQuery('/classes/{id}/gradebook', { path: { id } });

  const createButton = gradebookQuery.data?.isClassClosed === false && (
    <Button
      icon="add"
      label={t('assessment.new')}
      onPress={() => router.push(`/assessments/new?classId=${id}`)}
    />
  );

  return (
    <ScrollScreen
      title={gradebookQuery.data?.className ?? t('title')}
      subtitle={gradebookQuery.data && t('gradebook.subtitle')}
      footer={createButton}
    >
      <QueryView query={gradebookQuery} skeleton={['twoTiles', 5]}>
        {(gradebook) => (
          <>
            {gradebook.isClassClosed && <Notice icon="lock-closed-outline" message={t('closed')} />}
            <Row gap="sm" align="stretch" wraps>
              <StatTile
                label={t('classAverage')}
                value={formatScore(gradebook.averageGrade)}
                caption={t('passingGrade', { grade: formatScore(gradebook.passingGrade) })}
              />
              <StatTile
                label={t('attendance')}
                value={formatPercent(gradebook.attendancePct)}
                caption={t('minimumAttendance', { percent: formatNumber(gradebook.minimumAttendancePct) })}
              />
            </Row>
            <RowGroup>
              <ListRow
                title={t('progress:sheet.title')}
                subtitle={t('progress:sheet.hint')}
                lineCount={2}
                leading={<IconTile icon="trending-up" />}
                onPress={() => router.push(`/classes/${id}/skills`)}
              />
            </RowGroup>
            <SegmentedControl
              options={views.map((value) => ({ value, label: t(`gradebook.${value}`) }))}
              value={view}
              onChange={setView}
            />
            {view === 'assessments' ? (
              <GradebookAssessments gradebook={gradebook} />
            ) : (
              <GradebookStudents gradebook={gradebook} />
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
