import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { joinDetails } from '@/common/format/text';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { sizes, spacing } from '@/common/theme';
import { describeLearner } from '@/modules/leads';
import type { Mark } from '../../marks';
import { MarkToggles } from '../MarkToggles';

interface GuestRowProps {
  guest: Schemas['RosterGuest'];
  isReadOnly: boolean;
  onSelectMark(mark: Mark | null): void;
  onPress?(): void;
}

export function GuestRow({ guest, isReadOnly, onSelectMark, onPress }: GuestRowProps): ReactElement {
  const { t } = useTranslation('trials');
  const hasAvatar = !useIsNarrowScreen();
  const { fullName, mark, suggestedLevel } = guest;
  const suggestion = suggestedLevel
    ? t('suggestion.current', { level: suggestedLevel })
    : !isReadOnly && mark !== 'absent' && t('suggestion.action');

  return (
    <View style={styles.row}>
      {hasAvatar && <Avatar name={fullName} />}
      <Touchable disabled={!onPress} onPress={onPress} style={[styles.text, !onPress && styles.opaque]}>
        <Text variant="row" numberOfLines={3}>
          {fullName}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {joinDetails(t('trialLesson'), describeLearner(guest))}
        </Text>
        {suggestion ? (
          <Text variant="secondary" color="primary">
            {suggestion}
          </Text>
        ) : null}
      </Touchable>
      <MarkToggles fullName={fullName} value={mark} isReadOnly={isReadOnly} onChange={onSelectMark} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  opaque: { opacity: 1 },
});
