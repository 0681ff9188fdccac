import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { ProgressBar } from '@/common/components/content/ProgressBar';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { useFormatter } from '@/common/format/useFormatter';
import { spacing } from '@/common/theme';

interface ScoreSheetSummaryProps {
  sheet: Schemas['ScoreSheet'];
  isSaving: boolean;
  hasEdits: boolean;
}

export function ScoreSheetSummary({ sheet, isSaving, hasEdits }: ScoreSheetSummaryProps): ReactElement {
  const { t } = useTranslation('grades');
  const { formatScore } = useFormatter();
  const enteredCount = sheet.grades.filter((grade) => grade.score !== null || grade.isExempt).length;
  const idleState = hasEdits || enteredCount === 0 ? 'autosave' : 'saved';

  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <Column gap="none">
          <Text variant="secondary" color="secondaryText">
            {t('classAverage')}
          </Text>
          <Text variant="headline" isTabular>
            {formatScore(sheet.averageScore)}
          </Text>
        </Column>
        <Column gap="xs" grows>
          <Text variant="label">
            {t('sheet.progress', { enteredCount, studentCount: sheet.grades.length })}
          </Text>
          <ProgressBar fraction={enteredCount / sheet.grades.length} />
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {t(`sheet.${isSaving ? 'saving' : idleState}`)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });
