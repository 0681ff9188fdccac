import { router } from 'expo-router';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { sizes, spacing } from '@/common/theme';
import type { Mark } from '../marks';
import { MarkToggles } from './MarkToggles';

const MIN_STREAK_LENGTH = 2;

type RosterStudent = Schemas['RosterStudent'];

interface RosterRowProps extends RosterStudent {
  isReadOnly: boolean;
  /** The student's record, for a user who may open it. */
  href?: string;
  onSelect(student: RosterStudent, mark: Mark | null): void;
}

function StudentLink({ href, children }: PropsWithChildren<{ href?: string }>): ReactElement {
  if (!href) return <View style={styles.student}>{children}</View>;
  return (
    <Touchable role="link" style={styles.student} onPress={() => router.push(href)}>
      {children}
    </Touchable>
  );
}

/** The student's fields are separate props, so that `memo` skips every row whose values did not change. */
export const RosterRow = memo(function RosterRow({
  isReadOnly,
  href,
  onSelect,
  ...student
}: RosterRowProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatDate } = useFormatter();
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
        <StudentLink href={href}>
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
        </StudentLink>
        <MarkToggles
          fullName={fullName}
          value={student.mark}
          isReadOnly={isReadOnly}
          onChange={(mark) => onSelect(student, mark)}
        />
      </View>
      {careNote ? (
        <View style={styles.careNote}>
          <Notice icon="medkit-outline" message={careNote} />
        </View>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  student: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: sizes.touchTarget },
  text: { flex: 1 },
  careNote: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
