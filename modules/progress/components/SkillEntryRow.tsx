import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { InputBox } from '@/common/components/controls/InputBox';
import { Column, Row } from '@/common/components/layout/Layout';
import { spacing } from '@/common/theme';
import { LevelPicker } from './LevelPicker';

const MAX_COMMENT_LENGTH = 600;

export type SkillEdit = Partial<Schemas['SkillRecord']>;

interface SkillEntryRowProps {
  sheet: Schemas['SkillSheet'];
  student: Schemas['SkillSheetStudent'];
  field: keyof Schemas['SkillRecord'];
  /** What the user entered and has not saved. */
  edit: SkillEdit | undefined;
  onEdit(edit: SkillEdit): void;
}

export function SkillEntryRow({ sheet, student, field, edit, onEdit }: SkillEntryRowProps): ReactElement {
  const { t } = useTranslation('progress');
  const { fullName } = student;
  const record: SkillEdit = { ...student.record, ...edit };

  if (field === 'comment') {
    return (
      <Column gap="sm" style={styles.row}>
        <Text variant="row">{fullName}</Text>
        <InputBox
          aria-label={t('sheet.commentFor', { name: fullName })}
          placeholder={t('sheet.commentPlaceholder')}
          value={record.comment ?? ''}
          maxLength={MAX_COMMENT_LENGTH}
          multiline
          readOnly={sheet.isClassClosed}
          onChangeText={(comment) => onEdit({ comment })}
        />
      </Column>
    );
  }

  const level = record[field] ?? null;
  const previousLevel = student.previousLevels?.[field];
  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="xs" justify="space-between" wraps>
        <Text variant="row" shrinks>
          {fullName}
        </Text>
        {previousLevel && (
          <Text variant="secondary" color="secondaryText">
            {t('sheet.previousLevel', { level: previousLevel })}
          </Text>
        )}
      </Row>
      <LevelPicker
        label={`${fullName}: ${t(`skills.${field}`)}`}
        value={level}
        isReadOnly={sheet.isClassClosed}
        onChange={(value) => onEdit({ [field]: value })}
      />
      <Text variant="caption" color="secondaryText">
        {level ? sheet.descriptions[field]?.[level] : t('notAssessed')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
