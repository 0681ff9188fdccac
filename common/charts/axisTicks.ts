const MAX_INTERVAL_COUNT = 4;

/** Round tick values, at whole-number steps, that span zero and every value. */
export function getAxisTicks(values: number[]): number[] {
  const lowest = Math.min(0, ...values);
  const highest = Math.max(1, ...values);
  const minimumStep = Math.max(1, (highest - lowest) / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const candidateSteps = [1, 2, 2.5, 5].map((factor) => factor * magnitude).filter(Number.isInteger);
  const step = candidateSteps.find((candidate) => candidate >= minimumStep) ?? 10 * magnitude;
  const ticks = [Math.floor(lowest / step) * step];
  while (Math.max(...ticks) < highest) ticks.push(Math.max(...ticks) + step);
  return ticks;
}

/** A tick as a number and its suffix: 250000 is 250 and "k". Hermes has no compact notation on iOS. */
export function abbreviateTick(tick: number): { value: number; suffix: string } {
  if (Math.abs(tick) >= 1_000_000) return { value: tick / 1_000_000, suffix: 'M' };
  return Math.abs(tick) >= 1_000 ? { value: tick / 1_000, suffix: 'k' } : { value: tick, suffix: '' };
}
