import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { Column } from '@/common/components/layout/Layout';
import { joinDetails } from '@/common/format/text';
import { createStyles, spacing } from '@/common/theme';

interface MentionRowProps {
  mention: Schemas['Mention'];
  pseudonym: string;
  isChecked: boolean;
  onToggle(): void;
}

/** Shows the whole text as it will read after the anonymization. */
export function MentionRow({ mention, pseudonym, isChecked, onToggle }: MentionRowProps): ReactElement {
  const { t } = useTranslation('privacy');
  const styles = useStyles();
  const { source, ownerName, recordCount, segments } = mention;

  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle} style={styles.row}>
      <Column gap="xxs" grows>
        <Text variant="secondary" color="secondaryText">
          {joinDetails(
            t(`sources.${source}`),
            ownerName,
            recordCount > 1 && t('mentions.records', { recordCount }),
          )}
        </Text>
        <Text variant="detail">
          {segments.map(({ text, isName }, index) =>
            isName ? (
              <Text
                key={index}
                variant="label"
                color={isChecked ? 'primary' : 'warning'}
                style={isChecked ? styles.pseudonym : styles.name}
              >
                {isChecked ? pseudonym : text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      </Column>
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size="lg"
        color={isChecked ? 'primary' : 'outline'}
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: { backgroundColor: colors.warningContainer },
  pseudonym: { backgroundColor: colors.primaryContainer },
}));
