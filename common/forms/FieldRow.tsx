import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../components/layout/Layout';
import { useFontScale } from '../hooks/useFontScale';

const MIN_FIELD_WIDTH = 144;

/** Fields side by side, or one under another where each would be too narrow for an amount. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * useFontScale() };
  return (
    <Row align="flex-start" wraps>
      {Children.map(children, (field) => (
        <View style={fieldStyle}>{field}</View>
      ))}
    </Row>
  );
}
