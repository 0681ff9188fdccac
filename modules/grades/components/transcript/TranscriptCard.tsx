import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { ProgressBar } from '@/common/components/content/ProgressBar';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import type { ColorRole } from '@/common/theme';

const MAX_SCORE = 10;
const toneByOutcome = {
  active: 'info',
  finished: 'neutral',
  cancelled: 'neutral',
  transferred: 'neutral',
  passed: 'success',
  failed: 'error',
} as const;

interface MeasureProps {
  label: string;
  value: string;
  caption: string;
  fraction: number;
  color: ColorRole;
}

function Measure({ label, value, caption, fraction, color }: MeasureProps): ReactElement {
  return (
    <Column gap="xs" grows>
      <Text variant="secondary" color="secondaryText" numberOfLines={1}>
        {label}
      </Text>
      <Text variant="headline" isTabular>
        {value}
      </Text>
      <ProgressBar fraction={fraction} color={color} />
      <Text variant="caption" color="secondaryText">
        {caption}
      </Text>
    </Column>
  );
}

interface TranscriptCardProps extends PropsWithChildren {
  item: Schemas['TranscriptItem'];
  transcript: Schemas['Transcript'];
}

export function TranscriptCard({ item, transcript, children }: TranscriptCardProps): ReactElement {
  const { t } = useTranslation('grades');
  const { formatDateRange, formatPercent, formatScore } = useFormatter();
  const passingGrade = item.passingGrade ?? transcript.passingGrade;
  const minimumAttendancePct = item.minimumAttendancePct ?? transcript.minimumAttendancePct;
  const outcome = item.isTransferred ? 'transferred' : (item.result ?? item.status);
  const period = formatDateRange(item.startDate, item.endDate);

  return (
    <Card>
      <Column gap="xxs">
        <Row gap="xs" justify="space-between" wraps>
          <Text variant="section" role="heading" shrinks>
            {item.className}
          </Text>
          <Badge tone={toneByOutcome[outcome]} label={t(`transcript.outcomes.${outcome}`)} />
        </Row>
        <Text variant="secondary" color="secondaryText">
          {joinDetails(period, item.unitName ?? item.teacherName)}
        </Text>
      </Column>
      <Row gap="xl" align="flex-start">
        <Measure
          label={t(item.status === 'active' ? 'transcript.gradeSoFar' : 'transcript.finalGrade')}
          value={formatScore(item.finalGrade)}
          caption={
            item.isProvisional ? t('provisional') : t('passingGrade', { grade: formatScore(passingGrade) })
          }
          fraction={(item.finalGrade ?? 0) / MAX_SCORE}
          color={(item.finalGrade ?? 0) < passingGrade ? 'error' : 'primary'}
        />
        <Measure
          label={t('attendance')}
          value={formatPercent(item.attendancePct)}
          caption={t('transcript.attendedLessons', {
            attendedCount: item.attendedCount,
            count: item.heldCount,
          })}
          fraction={(item.attendancePct ?? 0) / 100}
          color={(item.attendancePct ?? 0) < minimumAttendancePct ? 'error' : 'success'}
        />
      </Row>
      {children}
    </Card>
  );
}
