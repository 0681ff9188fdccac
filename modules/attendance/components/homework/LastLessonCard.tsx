import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { Card } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { sizes, spacing } from '@/common/theme';
import { useDueLabel } from '@/modules/homework';
import { UNSENT_HOMEWORK_ID } from '../../offline/applyHomework';

function EarlierHomework({
  homework: { id, text, dueLesson },
}: {
  homework: Schemas['EarlierHomework'];
}): ReactElement {
  const { t } = useTranslation('homework');
  const getDueLabel = useDueLabel();
  const isSent = id !== UNSENT_HOMEWORK_ID;
  return (
    <Touchable style={styles.homework} onPress={isSent ? () => router.push(`/homework/${id}`) : undefined}>
      <Icon name="document-text-outline" size="sm" color="primary" />
      <Column gap="none" grows>
        <Text variant="secondary" color="primary">
          {joinDetails(t('title'), getDueLabel(dueLesson))}
        </Text>
        <Text variant="detail">{text}</Text>
      </Column>
      {isSent && <Icon name="chevron-forward" size="sm" />}
    </Touchable>
  );
}

/** The previous lesson's topic and note, and the homework that is due. Renders nothing without any of them. */
export function LastLessonCard({ roster }: { roster: Schemas['Roster'] }): ReactElement | null {
  const { t } = useTranslation('homework');
  const { formatRelativeDate, getToday } = useFormatter();
  const { previousLesson, earlierHomework } = roster;
  // A lesson that is still ahead can have a planned topic.
  const lastLesson = previousLesson && previousLesson.date <= getToday() ? previousLesson : null;
  if (!lastLesson?.topic && !lastLesson?.note && earlierHomework.length === 0) return null;

  return (
    <Card style={styles.card}>
      {lastLesson && (
        <Text variant="secondary" color="secondaryText">
          {joinDetails(t('lastTime'), formatRelativeDate(lastLesson.date))}
        </Text>
      )}
      {lastLesson?.topic ? <Text variant="row">{lastLesson.topic}</Text> : null}
      {lastLesson?.note ? <Text variant="detail">{lastLesson.note}</Text> : null}
      {earlierHomework.map((homework) => (
        <EarlierHomework key={homework.id} homework={homework} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingVertical: spacing.md },
  homework: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.xs,
  },
});
