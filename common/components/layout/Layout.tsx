import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type Spacing } from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grows?: boolean;
  wraps?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  grows,
  wraps,
  style,
  ...props
}: LayoutProps): ReactElement {
  const layoutStyle: FlexStyle = {
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grows ? 1 : undefined,
    flexWrap: wraps ? 'wrap' : undefined,
  };
  return <View style={[layoutStyle, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: LayoutProps): ReactElement {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
