import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { radii, tones, useColors, type Tone } from '../../theme';
import { Text } from './Text';

const avatarTones: Tone[] = ['primary', 'accent', 'info', 'success', 'warning'];

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

/** The same name always gets the same tone. */
export function selectTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarTones[checksum % avatarTones.length] ?? 'primary';
}

export function Avatar({
  name,
  size = 'regular',
  photoUri,
}: {
  name: string;
  size?: 'regular' | 'large';
  /** Covers the initials once it has loaded. */
  photoUri?: string;
}): ReactElement {
  const { foreground, background } = tones[selectTone(name)];
  return (
    <View aria-hidden style={[styles.avatar, styles[size], { backgroundColor: useColors()[background] }]}>
      <Text variant={size === 'large' ? 'title' : 'label'} color={foreground} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
      {photoUri ? <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, overflow: 'hidden' },
  regular: { width: 38, height: 38 },
  large: { width: 60, height: 60 },
});
