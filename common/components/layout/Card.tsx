import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { brandGradient, createStyles, radii, shadows, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';

interface CardProps extends PropsWithChildren {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.surface, styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

export function BrandGradient({ style, children }: Omit<CardProps, 'onPress'>): ReactElement {
  return (
    <LinearGradient colors={brandGradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={style}>
      {children}
    </LinearGradient>
  );
}

/** The gradient card, at most one per screen. Its text takes the `onBrand` colours. */
export function BrandCard({ onPress, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  const card = <BrandGradient style={[styles.brand, style]}>{children}</BrandGradient>;
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={useStyles().surface}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  surface: { borderRadius: radii.card, backgroundColor: colors.card, boxShadow: shadows.card },
  padded: { gap: spacing.md, padding: spacing.lg },
  brand: { gap: spacing.xxs, padding: spacing.lg, borderRadius: radii.card },
  divider: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.divider },
}));
