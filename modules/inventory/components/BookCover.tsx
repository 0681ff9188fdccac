import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { selectTone } from '@/common/components/content/Avatar';
import { Icon } from '@/common/components/content/Icon';
import { tones, useColors } from '@/common/theme';

export interface Book {
  title: string;
  format: Schemas['MaterialFormat'];
}

/** A drawn cover, coloured by its title. A printed book has a spine, and a digital one a tablet's frame. */
export function BookCover({
  book,
  size = 'regular',
}: {
  book: Book;
  size?: 'regular' | 'large';
}): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[selectTone(book.title)];
  const isDigital = book.format === 'digital';
  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        styles[size],
        isDigital ? styles.tablet : styles.printed,
        { backgroundColor: colors[background], borderColor: colors[foreground] },
      ]}
    >
      <Icon
        name={isDigital ? 'globe-outline' : 'language-outline'}
        size={size === 'large' ? 'xl' : 'sm'}
        color={foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
  regular: { width: 32, height: 41, marginHorizontal: 3 },
  large: { width: 68, height: 90 },
  printed: { borderLeftWidth: 5, borderTopLeftRadius: 3, borderBottomLeftRadius: 3 },
  tablet: { borderWidth: 2, borderBottomWidth: 5 },
});
