import { isRunningInExpoGo } from 'expo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import { Notice } from '../components/content/Notice';
import { spacing, useColors } from '../theme';
import type { PdfViewProps } from './deviceAdapters';

export function NativePdfView({ title, uri, onError }: PdfViewProps): ReactElement {
  const backgroundColor = useColors().tint;
  if (isRunningInExpoGo()) return <Notice message="Expo Go has no PDF renderer. Use a debug build." />;
  return (
    <View aria-label={title} style={styles.fill}>
      <PdfRendererView
        source={uri}
        distanceBetweenPages={spacing.sm}
        style={[styles.fill, { backgroundColor }]}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
