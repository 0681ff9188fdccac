import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';
import { Column, Row } from './Layout';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: ButtonProps;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Row justify="space-between" style={styles.header}>
        <Text variant="section" role="heading" shrinks>
          {title}
        </Text>
        {action && <Button variant="text" size="small" style={styles.action} {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  // Keeps the full touch target without making the header taller.
  action: { marginVertical: -10, justifyContent: 'flex-end' },
});
