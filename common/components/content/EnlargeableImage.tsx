import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { QueryView } from '../../feedback/QueryView';
import { createStyles, radii } from '../../theme';

/** A photo from `useApiImage`. A tap enlarges it to the full width. */
export function EnlargeableImage({ query }: { query: UseQueryResult<string> }): ReactElement {
  const { t } = useTranslation('checkout');
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <QueryView query={query} skeleton={['card']}>
      {(uri) => (
        <Touchable
          aria-label={t(isEnlarged ? 'proof.reduce' : 'proof.enlarge')}
          onPress={() => setIsEnlarged(!isEnlarged)}
        >
          <Image
            source={{ uri }}
            resizeMode="contain"
            style={[styles.image, isEnlarged ? styles.enlarged : styles.reduced]}
          />
        </Touchable>
      )}
    </QueryView>
  );
}

const useStyles = createStyles((colors) => ({
  image: { width: '100%', borderRadius: radii.control, backgroundColor: colors.page },
  reduced: { height: 140 },
  // The proportions of a phone's screenshot.
  enlarged: { aspectRatio: 9 / 19 },
}));
