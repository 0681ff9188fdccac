import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/content/Text';
import { Column } from '../components/layout/Layout';
import { spacing } from '../theme';

interface StateMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ReactNode;
}

/** The centred layout of empty, error and result states. */
export function StateMessage({ illustration, title, message, action }: StateMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <Column gap="sm" style={styles.text}>
        <Text variant="headline" align="center" role="heading">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  text: { width: '100%', maxWidth: 320 },
});
