import type { ReactElement } from 'react';
import { useController, useFieldArray, useWatch, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Touchable } from '@/common/components/controls/Touchable';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { useFormatter } from '@/common/format/useFormatter';
import { Field, type FieldProps } from '@/common/forms/Field';
import { useUndoableRemoval } from '@/common/forms/useUndoableRemoval';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { createStyles, radii, sizes } from '@/common/theme';
import { emptySlotGroup, type ClassFormValues, type ClassInput } from '../validation/classForm';
import { LessonTimeFields } from './calendar/LessonTimeFields';

export type ClassFormControl = Control<ClassFormValues, unknown, ClassInput>;

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MAX_GROUP_COUNT = 7;

/** The value is an array of ISO weekdays. */
export function WeekdayField<TValues extends FieldValues>({
  control,
  name,
}: Pick<FieldProps<TValues>, 'control' | 'name'>): ReactElement {
  const { t } = useTranslation('classes');
  const styles = useStyles();
  const { formatWeekday } = useFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const { field, fieldState } = useController({ control, name });
  const weekdays: number[] = field.value;

  return (
    <Field label={t('form.weekdays')} errorReason={fieldState.error?.message}>
      <Row gap="xs" wraps>
        {ISO_WEEKDAYS.map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          const otherWeekdays = weekdays.filter((value) => value !== weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatWeekday(weekday, 'long')}
              onPress={() => field.onChange(isSelected ? otherWeekdays : [...otherWeekdays, weekday])}
              style={[
                styles.weekday,
                isNarrowScreen && styles.wrappedWeekday,
                isSelected && styles.selectedWeekday,
              ]}
            >
              <Text variant="badge" color={isSelected ? 'onPrimary' : 'secondaryText'}>
                {formatWeekday(weekday)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

/** One card for each weekly time, with the weekdays that share it. */
export function SlotFields({ control }: { control: ClassFormControl }): ReactElement {
  const { t } = useTranslation('classes');
  const { fields: groups, append, insert, remove } = useFieldArray({ control, name: 'slots' });
  const removeRow = useUndoableRemoval({ rows: useWatch({ control, name: 'slots' }), insert, remove });

  return (
    <Column>
      {groups.map((group, index) => (
        <Card key={group.id}>
          <WeekdayField control={control} name={`slots.${index}.weekdays`} />
          <LessonTimeFields
            control={control}
            startName={`slots.${index}.start`}
            minutesName={`slots.${index}.minutes`}
          />
          {groups.length > 1 && (
            <Button
              label={t('form.removeTime')}
              icon="trash-outline"
              variant="text"
              size="small"
              ignoresDoubleTap
              onPress={() => removeRow(index)}
            />
          )}
        </Card>
      ))}
      {groups.length < MAX_GROUP_COUNT && (
        <Button
          label={t('form.addTime')}
          icon="add"
          variant="tonal"
          size="small"
          onPress={() => append(emptySlotGroup, { shouldFocus: false })}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  weekday: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.tile,
    backgroundColor: colors.tint,
  },
  // Four to a line, since seven would each be narrower than a touch target.
  wrappedWeekday: { flexGrow: 0, flexBasis: '23.5%' },
  selectedWeekday: { backgroundColor: colors.primary },
}));
