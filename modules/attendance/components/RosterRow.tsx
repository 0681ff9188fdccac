import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Icon } from '@/common/components/content/Icon';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { createStyles, radii, sizes, spacing, useColors } from '@/common/theme';
import { markAppearances, marks, type Mark } from '../marks';

const MIN_STREAK_LENGTH = 2;

type RosterStudent = Schemas['RosterStudent'];

interface RosterRowProps extends RosterStudent {
  isReadOnly: boolean;
  onSelect(student: RosterStudent, mark: Mark | null): void;
}

/** The student's fields are separate props, so that `memo` skips every row whose values did not change. */
export const RosterRow = memo(function RosterRow({
  isReadOnly,
  onSelect,
  ...student
}: RosterRowProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const colors = useColors();
  const hasAvatar = !useIsNarrowScreen();
  const { fullName, careNote, joinedOn, previousAbsenceCount, reportedAbsence } = student;
  const streakLength = {
    absent: previousAbsenceCount + 1,
    unmarked: previousAbsenceCount,
    present: 0,
    late: 0,
  }[student.mark ?? 'unmarked'];

  return (
    <View>
      <View style={styles.row}>
        {hasAvatar && <Avatar name={fullName} />}
        <View style={styles.text}>
          <Text variant="row" numberOfLines={3}>
            {fullName}
          </Text>
          {reportedAbsence && (
            <Text variant="secondary" color="info">
              {t(`roster.reportedAbsence.${reportedAbsence.reason ?? 'other'}`)}
            </Text>
          )}
          {streakLength >= MIN_STREAK_LENGTH && (
            <Text variant="secondary" color="error">
              {t(student.mark ? 'roster.streak' : 'roster.previousStreak', { count: streakLength })}
            </Text>
          )}
          {joinedOn ? (
            <Text variant="secondary" color="secondaryText">
              {t('roster.joinedOn', { date: formatDate(joinedOn, 'short') })}
            </Text>
          ) : null}
        </View>
        <View role="radiogroup" aria-label={fullName} style={styles.toggles}>
          {marks.map((mark) => {
            const isSelected = mark === student.mark;
            const { icon, tone } = markAppearances[mark];
            return (
              <Touchable
                key={mark}
                role="radio"
                aria-label={`${fullName}: ${t(`marks.${mark}`)}`}
                aria-checked={isSelected}
                disabled={isReadOnly}
                onPress={() => onSelect(student, isSelected ? null : mark)}
                style={[styles.toggle, isSelected && { backgroundColor: colors[tone], opacity: 1 }]}
              >
                <Icon name={icon} color={isSelected ? 'card' : 'secondaryText'} />
              </Touchable>
            );
          })}
        </View>
      </View>
      {careNote ? (
        <View style={styles.careNote}>
          <Notice icon="medkit-outline" message={careNote} />
        </View>
      ) : null}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  careNote: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  toggles: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.tint },
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
}));
