import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useApiImage } from '@/common/api/hooks/useApiImage';
import { Touchable } from '@/common/components/controls/Touchable';
import { QueryView } from '@/common/feedback/QueryView';
import { createStyles, radii } from '@/common/theme';

/** The photo of a transfer's proof, held only in memory. A tap enlarges it to the width of the sheet. */
export function ProofImage({ noticeId, proofKey }: { noticeId: string; proofKey: string }): ReactElement {
  const { t } = useTranslation('checkout');
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const query = useApiImage('/payment-notices/{id}/proof', { path: { id: noticeId } }, proofKey);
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
