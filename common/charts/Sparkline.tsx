import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../theme';

const HEIGHT = 56;
// A narrower curve would exaggerate the trend, so none is drawn.
const MIN_WIDTH = 48;
const DOT_RADIUS = 4;

interface Point {
  x: number;
  y: number;
}

/** Each segment leaves and reaches its points horizontally, so the curve never overshoots a value. */
function toCurvePath(points: Point[]): string {
  const commands = points.map(({ x, y }, index) => {
    const previous = points[index - 1];
    if (!previous) return `M${x} ${y}`;
    const middleX = (previous.x + x) / 2;
    return `C${middleX} ${previous.y} ${middleX} ${y} ${x} ${y}`;
  });
  return commands.join(' ');
}

/** A decorative trend of two or more values, for the brand card. It fills the width that is left. */
export function Sparkline({ values }: { values: number[] }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum || 1;
  const points = values.map((value, index) => ({
    x: 1 + (index / (values.length - 1)) * (width - DOT_RADIUS - 1),
    y: DOT_RADIUS + (1 - (value - minimum) / range) * (HEIGHT - 3 * DOT_RADIUS),
  }));
  const curvePath = toCurvePath(points);
  const lastPoint = points.at(-1);

  return (
    <View aria-hidden style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {lastPoint && width >= MIN_WIDTH && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Path d={`${curvePath} V${HEIGHT} H1 Z`} fill={colors.onBrandTint} />
          <Path d={curvePath} fill="none" stroke={colors.onBrand} strokeWidth={2} strokeLinecap="round" />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={colors.onBrand} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, maxWidth: 120, height: HEIGHT } });
