import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { Column } from '@/common/components/layout/Layout';
import { createStyles, radii, sizes, spacing } from '@/common/theme';

/** Homework on the gradient card of the lesson at which it is due. */
export function LessonHomeworkLink({ homework }: { homework: Schemas['HomeworkSummary'] }): ReactElement {
  const { t } = useTranslation('homework');
  const styles = useStyles();
  const isPending = homework.students.some(({ status }) => status === 'pending');
  return (
    <Touchable style={styles.link} onPress={() => router.push(`/homework/${homework.id}`)}>
      <Icon name={isPending ? 'document-text-outline' : 'checkmark-circle'} size="sm" color="onBrand" />
      <Column grows>
        <Text variant="label" color="onBrand" numberOfLines={2}>
          {t('labelled', { text: homework.text })}
        </Text>
      </Column>
      <Icon name="chevron-forward" size="sm" color="onBrand" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.onBrandTint,
  },
}));
