import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { EmptyState } from '@/common/feedback/EmptyState';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { RefreshFailureNotice, type QueryState } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useScoreEntry } from '../hooks/useScoreEntry';
import { AssessmentActions } from './AssessmentActions';
import { ScoreRow } from './ScoreRow';
import { ScoreSheetSummary } from './ScoreSheetSummary';

interface ScoreSheetEditorProps {
  sheet: Schemas['ScoreSheet'];
  query: QueryState<unknown>;
}

export function ScoreSheetEditor({ sheet, query }: ScoreSheetEditorProps): ReactElement {
  const { t } = useTranslation(['grades', 'common']);
  const { formatDate, formatNumber } = useFormatter();
  const { editByStudentId, isSaving, saveError, editScore, saveScores } = useScoreEntry(sheet.id);
  const inputs = useRef<(TextInput | null)[]>([]);
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  const activeGrade = activeIndex === null ? undefined : sheet.grades[activeIndex];

  function finishEntry(): void {
    setActiveIndex(null);
    Keyboard.dismiss();
  }

  function focusNextScore(): void {
    const nextInput = inputs.current[(activeIndex ?? -1) + 1];
    if (nextInput) nextInput.focus();
    else finishEntry();
  }

  function hasScore({ studentId, score }: Schemas['ScoreSheetRow']): boolean {
    const edit = editByStudentId[studentId];
    return edit ? edit.text !== '' : score !== null;
  }

  function toggleExemption({ studentId, isExempt }: Schemas['ScoreSheetRow']): void {
    editScore(studentId, { text: '', isExempt: !isExempt });
    void saveScores();
    focusNextScore();
  }

  // The iOS decimal pad has no return key, so these buttons stay above the keyboard.
  const footer = (activeGrade || saveError) && (
    <>
      {saveError && (
        <Notice
          tone="error"
          message={getErrorMessage(saveError)}
          action={{ label: t('common:retry'), onPress: saveScores }}
        />
      )}
      {activeGrade && (
        <Row gap="sm" wraps>
          <Button
            label={t(activeGrade.isExempt ? 'sheet.removeExemption' : 'sheet.exempt')}
            variant="tonal"
            size="small"
            disabled={hasScore(activeGrade)}
            onPress={() => toggleExemption(activeGrade)}
          />
          <Button label={t('common:done')} variant="tonal" size="small" onPress={finishEntry} />
          <Button label={t('sheet.next')} icon="arrow-down" size="small" grows onPress={focusNextScore} />
        </Row>
      )}
    </>
  );

  return (
    <ScrollScreen
      title={sheet.title}
      subtitle={joinDetails(
        sheet.className,
        formatDate(sheet.date, 'short'),
        t('weight', { weight: formatNumber(sheet.weight) }),
      )}
      actions={!sheet.isClassClosed && <AssessmentActions sheet={sheet} />}
      offlineMessage={t('sheet.offline')}
      toolbar={
        <ScoreSheetSummary
          sheet={sheet}
          isSaving={isSaving}
          hasEdits={Object.keys(editByStudentId).length > 0}
        />
      }
      footer={footer}
    >
      <RefreshFailureNotice query={query} />
      {sheet.isClassClosed && <Notice icon="lock-closed-outline" message={t('closed')} />}
      {sheet.grades.length === 0 ? (
        <EmptyState icon="people" title={t('noStudentsTitle')} message={t('noStudentsMessage')} />
      ) : (
        <RowGroup>
          {sheet.grades.map((grade, index) => (
            <ScoreRow
              key={grade.studentId}
              ref={(input) => {
                inputs.current[index] = input;
              }}
              grade={grade}
              edit={editByStudentId[grade.studentId]}
              hasSaveFailed={saveError !== null}
              readOnly={sheet.isClassClosed}
              enterKeyHint={index === sheet.grades.length - 1 ? 'done' : 'next'}
              onChangeText={(text) => editScore(grade.studentId, { text })}
              onFocus={() => setActiveIndex(sheet.isClassClosed ? null : index)}
              onBlur={() => void saveScores()}
              onSubmitEditing={focusNextScore}
            />
          ))}
        </RowGroup>
      )}
    </ScrollScreen>
  );
}
