import type { ReactElement } from 'react';
import type { ColorRole } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorRole;
  isTotal?: boolean;
}

/** A label and its value, inside a Card. */
export function DetailRow({ label, value, valueColor, isTotal }: DetailRowProps): ReactElement {
  return (
    <Row align="flex-start" justify="space-between">
      <Text
        variant={isTotal ? 'row' : 'detail'}
        color={isTotal ? 'text' : 'secondaryText'}
        style={{ maxWidth: '64%' }}
      >
        {label}
      </Text>
      <Text variant={isTotal ? 'row' : 'detail'} color={valueColor} align="right" shrinks>
        {value}
      </Text>
    </Row>
  );
}
