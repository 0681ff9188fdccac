import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '@/common/components/content/Figure';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { radii, spacing, useColors, type ColorRole } from '@/common/theme';

interface ChartCardProps {
  caption: string;
  value: string;
  valueColor?: ColorRole;
  /** A detail with a colour is the legend of that series. */
  details: { text: string; color?: ColorRole }[];
  children: ReactNode;
}

/** A chart under the figure of its selected bar, or of the whole report. */
export function ChartCard({ caption, value, valueColor, details, children }: ChartCardProps): ReactElement {
  const colors = useColors();
  return (
    <Card>
      <Column gap="xxs" aria-live="polite">
        <Text variant="secondary" color="secondaryText">
          {caption}
        </Text>
        <Figure value={value} color={valueColor} />
        <Row gap="xxs" wraps>
          {details.map(({ text, color }) => (
            <Row key={text} gap="xs" style={styles.detail}>
              {color && <View style={[styles.dot, { backgroundColor: colors[color] }]} />}
              <Text variant="secondary" color="secondaryText" shrinks>
                {text}
              </Text>
            </Row>
          ))}
        </Row>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  detail: { flexShrink: 1, marginRight: spacing.md },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
