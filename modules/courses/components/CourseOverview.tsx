import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { StatTile } from '@/common/components/content/StatTile';
import { RowGroup } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { RecordHeading } from '@/common/components/layout/RecordHeading';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { LevelTile } from '@/modules/classes';

export function CourseOverview({ course }: { course: Schemas['Course'] }): ReactElement {
  const { t } = useTranslation(['courses', 'classes']);
  const { formatNumber, formatPercent } = useFormatter();
  const { isAvailable, passingGrade, minimumAttendancePct, nextCourse } = course;
  return (
    <>
      <RecordHeading
        leading={<LevelTile level={course.level} size="large" />}
        title={course.name}
        subtitle={joinDetails(course.language, t('classes:detail.level', { level: course.level }))}
        badge={
          isAvailable &&
          course.published && <Badge label={t(course.isOwn ? 'published' : 'fromNetwork')} tone="info" />
        }
      />
      {!isAvailable && <Notice tone="warning" icon="archive-outline" message={t('unavailable')} />}
      <Row gap="sm" align="stretch" wraps>
        <StatTile
          label={t('hours')}
          value={formatNumber(course.hours)}
          caption={t('seats', { count: course.capacity })}
        />
        {passingGrade !== null && (
          <StatTile label={t('grade')} value={formatNumber(passingGrade)} caption={t('toPass')} />
        )}
        {minimumAttendancePct !== null && (
          <StatTile
            label={t('attendance')}
            value={formatPercent(minimumAttendancePct)}
            caption={t('toPass')}
          />
        )}
        {passingGrade === null && minimumAttendancePct === null && (
          <StatTile label={t('passMarks')} value={t('schoolDefault')} />
        )}
      </Row>
      {nextCourse && (
        <RowGroup>
          <ListRow
            title={nextCourse.name}
            subtitle={t('nextCourse')}
            leading={<IconTile icon="arrow-forward" tone="accent" />}
            onPress={() => router.push(`/courses/${nextCourse.id}`)}
          />
        </RowGroup>
      )}
    </>
  );
}
