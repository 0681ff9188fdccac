import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Icon } from '../components/content/Icon';
import { Text } from '../components/content/Text';
import type { Option } from '../components/controls/SegmentedControl';
import { Touchable } from '../components/controls/Touchable';
import { Row } from '../components/layout/Layout';
import { createStyles, radii, sizes, spacing } from '../theme';
import { Field, type FieldProps } from './Field';

/** Two to four options, all visible. */
export function ChoiceField<TValues extends FieldValues>({
  control,
  name,
  options,
  ...fieldProps
}: FieldProps<TValues> & { options: Option<unknown>[] }): ReactElement {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} errorReason={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={fieldProps.label} gap="sm" wraps>
        {options.map(({ value, label, icon }) => {
          const isSelected = value === field.value;
          const color = isSelected ? 'onPrimary' : 'secondaryText';
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(value)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              {icon && <Icon name={icon} size="sm" color={color} />}
              <Text variant="label" color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
