import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { InputBox, type InputBoxProps } from '@/common/components/controls/InputBox';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useFontScale } from '@/common/hooks/useFontScale';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { sizes, spacing, typography } from '@/common/theme';
import type { ScoreEdit } from '../hooks/useScoreEntry';
import { scoreTextSchema } from '../validation/assessmentForm';

const INPUT_WIDTH = 76;

interface ScoreRowProps extends InputBoxProps {
  grade: Schemas['ScoreSheetRow'];
  edit: ScoreEdit | undefined;
  hasSaveFailed: boolean;
}

export function ScoreRow({ grade, edit, hasSaveFailed, ...inputProps }: ScoreRowProps): ReactElement {
  const { t } = useTranslation('grades');
  const { formatDecimalInput, formatScore } = useFormatter();
  const fontScale = useFontScale();
  const hasAvatar = !useIsNarrowScreen();
  const { text, isExempt } = edit ?? { text: formatDecimalInput(grade.score), isExempt: grade.isExempt };

  function getErrorText(): string | null {
    if (!edit) return null;
    if (!scoreTextSchema.safeParse(text).success) return t('sheet.invalidScore');
    return hasSaveFailed ? t('sheet.notSaved') : null;
  }
  const errorText = getErrorText();
  const runningGrade =
    grade.finalGrade === null
      ? t('sheet.noGrade')
      : joinDetails(
          t('sheet.finalGrade', { grade: formatScore(grade.finalGrade) }),
          grade.isProvisional && t('provisional'),
        );

  return (
    <ListRow
      leading={hasAvatar && <Avatar name={grade.fullName} />}
      title={grade.fullName}
      subtitle={errorText ?? runningGrade}
      subtitleColor={errorText ? 'error' : undefined}
      lineCount={2}
      action={
        <InputBox
          aria-label={t('sheet.scoreFor', { name: grade.fullName })}
          value={text}
          placeholder={isExempt ? t('exempt') : '–'}
          hasError={errorText !== null}
          inputMode="decimal"
          maxLength={5}
          selectTextOnFocus
          autoComplete="off"
          submitBehavior="submit"
          blurOnSubmit={false}
          boxStyle={[styles.box, { width: INPUT_WIDTH * fontScale }]}
          style={[styles.input, isExempt && styles.exemptInput]}
          {...inputProps}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  input: { textAlign: 'center', fontFamily: typography.button.fontFamily },
  exemptInput: { fontSize: typography.secondary.fontSize },
});
