import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tones, useColors, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export function IconTile({ icon, tone = 'primary', size = 'regular' }: IconTileProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: useColors()[background] }]}>
      <Icon name={icon} size={size === 'large' ? 'xl' : 'md'} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 38, height: 38, borderRadius: radii.tile },
  large: { width: 80, height: 80, borderRadius: radii.pill },
});
