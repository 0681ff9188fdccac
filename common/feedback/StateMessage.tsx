import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../components/Layout';
import { Text } from '../components/Text';
import { spacing } from '../theme';

interface StateMessageProps {
  picture: ReactNode;
  title: string;
  message: string;
  action?: ReactNode;
}

/** The centred layout of empty, error and result states. */
export function StateMessage({ picture, title, message, action }: StateMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      {picture}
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
