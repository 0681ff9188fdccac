import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useCacheScope } from '@/common/api/hooks/useApiQuery';
import { downloadDataUri } from '@/common/api/requestApi';
import { Touchable } from '@/common/components/controls/Touchable';
import { QueryView } from '@/common/feedback/QueryView';
import { createStyles, radii } from '@/common/theme';

const PROOF_PATH = '/payment-notices/{id}/proof';

/** The photo of a transfer's proof, held only in memory. A tap enlarges it to the width of the sheet. */
export function ProofImage({ noticeId, proofKey }: { noticeId: string; proofKey: string }): ReactElement {
  const { t } = useTranslation('checkout');
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const query = useQuery({
    queryKey: [PROOF_PATH, { noticeId, proofKey }, useCacheScope()],
    queryFn: () => downloadDataUri(PROOF_PATH, { path: { id: noticeId } }),
    staleTime: 'static',
    gcTime: 0,
    meta: { isTransient: true },
  });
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
