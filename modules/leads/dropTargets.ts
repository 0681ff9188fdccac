import { View, type LayoutRectangle } from 'react-native';
import type { LeadStage } from './leadStages';

export interface DropTarget extends LayoutRectangle {
  stage: LeadStage;
}

export function measureView(view: View | null): Promise<LayoutRectangle> {
  return new Promise((resolve) => {
    if (view) view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
    else resolve({ x: 0, y: 0, width: 0, height: 0 });
  });
}

/** The stage of the first target that contains the point. */
export function findStageAt(targets: DropTarget[], x: number, y: number): LeadStage | null {
  'worklet';
  const target = targets.find(
    (candidate) =>
      x >= candidate.x &&
      x < candidate.x + candidate.width &&
      y >= candidate.y &&
      y < candidate.y + candidate.height,
  );
  return target?.stage ?? null;
}
