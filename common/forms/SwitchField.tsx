import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Switch } from 'react-native';
import { Text } from '../components/content/Text';
import { Column, Row } from '../components/layout/Layout';
import { sizes, useColors } from '../theme';
import type { FieldProps } from './Field';

export function SwitchField<TValues extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<TValues>): ReactElement {
  const colors = useColors();
  const { field } = useController({ control, name });
  return (
    <Row style={{ minHeight: sizes.touchTarget }}>
      <Column gap="xxs" grows>
        <Text variant="row">{label}</Text>
        {hint ? (
          <Text variant="secondary" color="secondaryText">
            {hint}
          </Text>
        ) : null}
      </Column>
      <Switch
        // The native Switch ignores aria-label.
        accessibilityLabel={label}
        value={field.value}
        onValueChange={field.onChange}
        trackColor={{ true: colors.primary, false: colors.outline }}
        thumbColor={colors.onBrand}
      />
    </Row>
  );
}
