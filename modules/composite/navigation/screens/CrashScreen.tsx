import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { queryClient } from '@/common/api/queryClient';
import { ErrorState } from '@/common/feedback/ErrorState';
import { spacing, useColors } from '@/common/theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  function restartApp(): void {
    // Cached data that caused the failure would cause it again.
    queryClient.clear();
    void retry();
  }

  return (
    <View style={{ flex: 1, padding: spacing.xl, backgroundColor: useColors().page }}>
      <ErrorState error={error} onRetry={restartApp} />
    </View>
  );
}
