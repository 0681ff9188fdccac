import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { sizes, useColors } from '../../theme';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Layout';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, hint, value, disabled, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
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
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ true: colors.primary, false: colors.outline }}
        thumbColor={colors.onBrand}
      />
    </Row>
  );
}
