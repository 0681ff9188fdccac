import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { Column, Row } from '@/common/components/layout/Layout';
import { spacing } from '@/common/theme';
import { describeLearner } from '@/modules/leads';
import { GuestHeading, type GuestMarkProps } from './GuestHeading';

interface GuestRowProps extends GuestMarkProps {
  onSuggestLevel(): void;
  /** Undefined hides the menu's button. */
  onOpenMenu?(): void;
}

export function GuestRow(props: GuestRowProps): ReactElement {
  const { guest, isReadOnly, onSelectMark, onSuggestLevel, onOpenMenu } = props;
  const { t } = useTranslation('trials');
  const { fullName, suggestedLevel } = guest;
  const suggestionLabel = suggestedLevel
    ? t('suggestion.current', { level: suggestedLevel })
    : t('suggestion.action');

  return (
    <Column gap="xxs" style={styles.guest}>
      <GuestHeading
        guest={guest}
        caption={t('trialLesson')}
        isReadOnly={isReadOnly}
        onSelectMark={onSelectMark}
      />
      <Row gap="xs" justify="space-between" wraps>
        <Text variant="secondary" color="secondaryText" shrinks>
          {describeLearner(guest)}
        </Text>
        <Row gap="xs" style={styles.shrinking}>
          <Button
            label={suggestionLabel}
            accessibilityLabel={`${fullName}: ${suggestionLabel}`}
            variant="text"
            size="small"
            disabled={isReadOnly}
            style={styles.shrinking}
            onPress={onSuggestLevel}
          />
          {onOpenMenu && (
            <IconButton
              icon="ellipsis-horizontal"
              size="md"
              color="secondaryText"
              label={t('guestMenu', { name: fullName })}
              onPress={onOpenMenu}
            />
          )}
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  guest: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  shrinking: { flexShrink: 1 },
});
