import { useCallback, useRef, useState, type RefObject } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playSelectionHaptic } from '@/common/feedback/haptics';
import { findStageAt, measureView, type DropTarget } from '../dropTargets';
import type { BoardLead, LeadStage } from '../leadStages';

const LONG_PRESS_MS = 300;

interface Point {
  x: number;
  y: number;
}

export interface DraggedCard {
  lead: BoardLead;
  /** Where the card was picked up, relative to the view of `columnsRef`. */
  frame: LayoutRectangle;
}

export interface LeadDrag {
  columnsRef: RefObject<View | null>;
  card: DraggedCard | null;
  hoveredStage: LeadStage | null;
  translation: SharedValue<Point>;
  /** The ref of a view on which a card can be dropped. */
  createTargetRef(stage: LeadStage): (view: View) => () => void;
  createCardGesture(lead: BoardLead, measureCard: () => Promise<LayoutRectangle>): PanGesture;
  cancelDrag(): void;
}

/** Long-press dragging. The card follows the finger on the UI thread; React hears only of stage changes. */
export function useLeadDrag(onDrop: (lead: BoardLead, stage: LeadStage) => void): LeadDrag {
  const columnsRef = useRef<View>(null);
  const [stageByTargetView] = useState(() => new Map<View, LeadStage>());
  const [card, setCard] = useState<DraggedCard | null>(null);
  const [hoveredStage, setHoveredStage] = useState<LeadStage | null>(null);
  const isDragging = useRef(false);
  // Relative to the point of the long press, so that a translation can be tested against them directly.
  const targets = useSharedValue<DropTarget[]>([]);
  const translation = useSharedValue<Point>({ x: 0, y: 0 });
  const stageUnderPointer = useSharedValue<LeadStage | null>(null);

  async function startDrag(lead: BoardLead, cardFrame: LayoutRectangle, pressPoint: Point): Promise<void> {
    const measureTarget = async ([view, stage]: [View, LeadStage]): Promise<DropTarget> => {
      const frame = await measureView(view);
      return {
        ...frame,
        stage,
        x: frame.x - cardFrame.x - pressPoint.x,
        y: frame.y - cardFrame.y - pressPoint.y,
      };
    };
    const [columnsFrame, ...measuredTargets] = await Promise.all([
      measureView(columnsRef.current),
      ...Array.from(stageByTargetView, measureTarget),
    ]);
    if (!isDragging.current) return;
    targets.set(measuredTargets);
    setCard({
      lead,
      frame: { ...cardFrame, x: cardFrame.x - columnsFrame.x, y: cardFrame.y - columnsFrame.y },
    });
    playSelectionHaptic();
  }

  function hoverStage(stage: LeadStage | null): void {
    setHoveredStage(stage);
    if (stage) playSelectionHaptic();
  }

  const cancelDrag = useCallback(() => {
    isDragging.current = false;
    targets.set([]);
    setCard(null);
    setHoveredStage(null);
  }, [targets]);

  function createCardGesture(lead: BoardLead, measureCard: () => Promise<LayoutRectangle>): PanGesture {
    async function startCardDrag(pressPoint: Point): Promise<void> {
      isDragging.current = true;
      await startDrag(lead, await measureCard(), pressPoint);
    }
    function endCardDrag(stage: LeadStage | null): void {
      cancelDrag();
      if (stage) onDrop(lead, stage);
    }
    return Gesture.Pan()
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(({ x, y }) => {
        translation.set({ x: 0, y: 0 });
        stageUnderPointer.set(null);
        scheduleOnRN(startCardDrag, { x, y });
      })
      .onUpdate(({ translationX, translationY }) => {
        translation.set({ x: translationX, y: translationY });
        const stage = findStageAt(targets.get(), translationX, translationY);
        if (stage === stageUnderPointer.get()) return;
        stageUnderPointer.set(stage);
        scheduleOnRN(hoverStage, stage);
      })
      .onEnd(({ translationX, translationY }, isReleased) => {
        scheduleOnRN(endCardDrag, isReleased ? findStageAt(targets.get(), translationX, translationY) : null);
      });
  }

  const createTargetRef = (stage: LeadStage) => (view: View) => {
    stageByTargetView.set(view, stage);
    return () => void stageByTargetView.delete(view);
  };

  return { columnsRef, card, hoveredStage, translation, createTargetRef, createCardGesture, cancelDrag };
}
