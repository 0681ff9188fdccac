import type { PropsWithChildren, ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Text } from '../components/content/Text';
import { Button, type ButtonProps } from '../components/controls/Button';
import { Column, Row } from '../components/layout/Layout';
import { getFieldErrorMessage } from '../feedback/getErrorMessage';
import { useFontScale } from '../hooks/useFontScale';
import { sizes, typography } from '../theme';

interface FieldLayoutProps {
  label: string;
  hint?: string;
  /** Shown at the end of the label's line, or of the next line when the two do not fit. */
  labelAction?: ButtonProps | false;
  /** Shares a row equally with its siblings. */
  grows?: boolean;
}

export interface FieldProps<TValues extends FieldValues> extends FieldLayoutProps {
  control: Control<TValues, unknown, unknown>;
  name: FieldPath<TValues>;
}

function LabelButton(props: ButtonProps): ReactElement {
  // Keeps the full touch target without making the label's line taller.
  const marginVertical = (typography.label.lineHeight * useFontScale() - sizes.touchTarget) / 2;
  return <Button variant="text" size="small" style={{ marginVertical }} {...props} />;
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
        {labelAction && <LabelButton {...labelAction} />}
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
