import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useSession } from '@/common/session/useSession';
import { sizes, spacing } from '@/common/theme';
import { useTaskCompletion } from '../useTaskCompletion';

interface TaskProps {
  task: Schemas['Task'];
}

function TaskCheckbox({ task }: TaskProps): ReactElement {
  const { isDone, toggleDone } = useTaskCompletion(task);
  return (
    <Touchable
      role="checkbox"
      aria-label={task.title}
      aria-checked={isDone}
      ignoresDoubleTap
      onPress={toggleDone}
      style={styles.checkbox}
    >
      <Icon
        name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        size="lg"
        color={isDone ? 'success' : 'outline'}
      />
    </Touchable>
  );
}

function DueLabel({ task }: TaskProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { getToday, formatDate } = useFormatter();
  const isDueToday = task.dueDate === getToday();
  if (task.isOverdue) {
    return isDueToday ? (
      <Badge label={t('now')} tone="warning" />
    ) : (
      <Badge label={t('overdue')} tone="error" />
    );
  }
  return (
    <Text variant="secondary" color="secondaryText" isTabular>
      {isDueToday ? task.dueTime : formatDate(task.dueDate, 'short')}
    </Text>
  );
}

/** A row of a RowGroup or PagedList. Its checkbox completes the task, and the rest opens it. */
export function TaskRow({ task }: TaskProps): ReactElement {
  const { audience, user } = useSession();
  const { getToday, formatDate } = useFormatter();
  const details = joinDetails(
    // The Overdue badge takes the position of the date.
    task.isOverdue && task.dueDate < getToday() && formatDate(task.dueDate, 'short'),
    audience === 'network' && task.unitName,
    task.note ?? task.leadName ?? task.studentName,
    task.assigneeId !== user.id && task.assigneeName,
  );
  return (
    <ListRow
      title={task.title}
      titleColor={task.done ? 'secondaryText' : 'text'}
      subtitle={details}
      lineCount={2}
      leadingAction={<TaskCheckbox key={`${task.id}:${task.done}`} task={task} />}
      trailing={<DueLabel task={task} />}
      onPress={() => router.push(`/tasks/${task.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -spacing.sm,
    marginRight: -spacing.xs,
  },
});
