import type { PropsWithChildren, ReactElement } from 'react';
import { IconButton } from '@/common/components/controls/IconButton';
import { Row } from '@/common/components/layout/Layout';
import { spacing } from '@/common/theme';

interface PeriodStepperProps extends PropsWithChildren {
  previousLabel: string;
  nextLabel: string;
  isLast?: boolean;
  onStep(stepCount: 1 | -1): void;
}

/** Arrows on both sides of a day or a month. */
export function PeriodStepper({
  previousLabel,
  nextLabel,
  isLast,
  onStep,
  children,
}: PeriodStepperProps): ReactElement {
  return (
    <Row justify="space-between" style={{ marginVertical: -spacing.sm }}>
      <IconButton icon="chevron-back" size="md" label={previousLabel} onPress={() => onStep(-1)} />
      {children}
      <IconButton
        icon="chevron-forward"
        size="md"
        label={nextLabel}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
