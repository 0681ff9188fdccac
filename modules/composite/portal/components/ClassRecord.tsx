import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Column, Row } from '@/common/components/layout/Layout';
import { Sheet } from '@/common/components/sheets/Sheet';
import { QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { StudentAttendance } from '@/modules/attendance';
import { ScoreBadge } from '@/modules/grades';

function ScoreLine({ item }: { item: Schemas['StudentScore'] }): ReactElement {
  const { t } = useTranslation('grades');
  const { formatDate, formatNumber } = useFormatter();
  return (
    <Row accessible>
      <Column gap="none" grows>
        <Text variant="row">{item.title}</Text>
        <Text variant="secondary" color="secondaryText">
          {joinDetails(formatDate(item.date, 'short'), t('weight', { weight: formatNumber(item.weight) }))}
        </Text>
      </Column>
      {item.score === null ? <Badge label={t('exempt')} /> : <ScoreBadge score={item.score} />}
    </Row>
  );
}

interface ClassRecordProps {
  studentId: string;
  item: Schemas['TranscriptItem'];
  /** The student's scores in every class. */
  scores: ApiList<Schemas['StudentScore']>;
}

/** The student's assessments in one class, and the button that opens their marks by lesson. */
export function ClassRecord({ studentId, item, scores }: ClassRecordProps): ReactElement {
  const { t } = useTranslation('portal');
  const attendanceSheet = useDisclosure();
  const { classId, className, heldCount } = item;
  const classScores = scores.items.filter((score) => score.classId === classId);

  return (
    <>
      <QueryView query={scores.query} skeleton={[2]}>
        {() => classScores.map((score) => <ScoreLine key={score.assessmentId} item={score} />)}
      </QueryView>
      {heldCount > 0 && (
        <Button
          label={t('transcript.attendanceByLesson')}
          accessibilityLabel={joinDetails(t('transcript.attendanceByLesson'), className)}
          icon="calendar-outline"
          variant="tonal"
          size="small"
          onPress={attendanceSheet.open}
        />
      )}
      {attendanceSheet.isOpen && (
        <Sheet
          layout="rows"
          title={t('home.attendance')}
          subtitle={className}
          onClose={attendanceSheet.close}
        >
          <StudentAttendance studentId={studentId} classId={classId} />
        </Sheet>
      )}
    </>
  );
}
