import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Badge } from '@/common/components/content/Badge';
import { Text } from '@/common/components/content/Text';
import { IconButton } from '@/common/components/controls/IconButton';
import { Touchable } from '@/common/components/controls/Touchable';
import { Column } from '@/common/components/layout/Layout';
import { useFormatter } from '@/common/format/useFormatter';
import { createStyles, radii, shadows, spacing } from '@/common/theme';
import { measureView } from '../dropTargets';
import { useLeadBadge } from '../hooks/useLeadBadge';
import type { DraggedCard, LeadDrag } from '../hooks/useLeadDrag';
import type { BoardLead } from '../leadStages';

interface LeadCardProps {
  lead: BoardLead;
  drag: LeadDrag;
  onChooseStage(lead: BoardLead): void;
}

function LeadCardContent({ lead }: { lead: BoardLead }): ReactElement {
  const { formatPhone } = useFormatter();
  const styles = useStyles();
  const details = lead.excerpt ?? lead.notes ?? (lead.phone && formatPhone(lead.phone));
  return (
    <Column gap="xs" align="flex-start">
      <Text variant="row" numberOfLines={2} style={styles.name}>
        {lead.name}
      </Text>
      {details ? (
        <Text variant="secondary" color="secondaryText" numberOfLines={1} style={styles.details}>
          {details}
        </Text>
      ) : null}
      <Badge {...useLeadBadge(lead)} />
    </Column>
  );
}

export function LeadCard({ lead, drag, onChooseStage }: LeadCardProps): ReactElement {
  const { t } = useTranslation('leads');
  const styles = useStyles();
  const cardRef = useRef<View>(null);
  const hasPressBecomeDrag = useRef(false);
  const { cancelDrag } = drag;
  const isDragged = drag.card?.lead.id === lead.id;

  // A colleague's move can unmount the card mid-drag, and its gesture then never ends.
  useEffect(() => (isDragged ? cancelDrag : undefined), [isDragged, cancelDrag]);

  const dragGesture = drag.createCardGesture(lead, () => {
    hasPressBecomeDrag.current = true;
    return measureView(cardRef.current);
  });

  function openLead(): void {
    if (!hasPressBecomeDrag.current) router.push(`/leads/${lead.id}`);
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View ref={cardRef} collapsable={false}>
        <Touchable
          accessibilityHint={t('board.cardHint')}
          disabled={isDragged}
          onPressIn={() => (hasPressBecomeDrag.current = false)}
          onPress={openLead}
          style={[styles.card, isDragged && styles.hidden]}
        >
          <LeadCardContent lead={lead} />
        </Touchable>
        {isDragged ? (
          <View style={styles.placeholder} />
        ) : (
          <View style={styles.moveButton}>
            <IconButton
              icon="swap-horizontal"
              size="md"
              color="secondaryText"
              label={t('board.moveLead', { name: lead.name })}
              onPress={() => onChooseStage(lead)}
            />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

/** The copy that follows the finger. It is drawn over the board, where no column clips it. */
export function FloatingLeadCard({
  card,
  translation,
}: { card: DraggedCard } & Pick<LeadDrag, 'translation'>): ReactElement {
  const styles = useStyles();
  const { x, y, width } = card.frame;
  const followStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translation.get().x },
      // It stops under the stage grid, so that it never hides the stage that the finger is on.
      { translateY: Math.max(translation.get().y, -y) },
      { rotate: '-3deg' },
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.card, styles.floating, { left: x, top: y, width }, followStyle]}
    >
      <LeadCardContent lead={card.lead} />
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.card },
  name: { maxWidth: '88%' },
  details: { maxWidth: '100%' },
  hidden: { opacity: 0 },
  placeholder: {
    ...StyleSheet.absoluteFillObject,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  moveButton: { position: 'absolute', top: 0, right: 0 },
  floating: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.primary,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
}));
