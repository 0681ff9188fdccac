import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import { spacing, useColors } from '../theme';
import type { PdfViewProps } from './deviceAdapters';

export function NativePdfView({ title, uri, onError }: PdfViewProps): ReactElement {
  const backgroundColor = useColors().tint;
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
