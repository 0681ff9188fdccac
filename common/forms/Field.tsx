import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../components/Layout';
import { Text } from '../components/Text';
import { getFieldErrorMessage } from '../feedback/getErrorMessage';

interface FieldLayoutProps {
  label: string;
  hint?: string;
  /** Shown at the end of the label's line, or of the next line when the two do not fit. */
  labelAction?: ReactNode;
  /** Shares a row equally with its siblings. */
  grows?: boolean;
}

export interface FieldProps<TValues extends FieldValues> extends FieldLayoutProps {
  control: Control<TValues, unknown, unknown>;
  name: FieldPath<TValues>;
}

/** The label above a control, and its hint or error below. */
export function Field(props: PropsWithChildren<FieldLayoutProps & { errorReason?: string }>): ReactElement {
  const { label, hint, labelAction, grows, errorReason, children } = props;
  const message = errorReason ? getFieldErrorMessage(errorReason) : hint;
  return (
    <Column gap="xs" grows={grows}>
      <Row justify="flex-end" wraps>
        <Text variant="label" color="secondaryText" shrinks style={styles.label}>
          {label}
        </Text>
        {labelAction}
      </Row>
      {children}
      {message ? (
        <Text
          variant="secondary"
          color={errorReason ? 'error' : 'secondaryText'}
          role={errorReason ? 'alert' : undefined}
        >
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1 } });
