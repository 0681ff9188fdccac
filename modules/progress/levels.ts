import type { Schemas } from '@/common/api/types';

/** In ascending order. */
export const cefrLevels: Schemas['CefrLevel'][] = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'];

export const skills: Schemas['Skill'][] = ['listening', 'reading', 'speaking', 'writing'];

export type SegmentState = 'reached' | 'gained' | 'ahead';

/** One state for each of `cefrLevels`. A first record has no gain, because nothing precedes it. */
export function listSegmentStates({
  level,
  previousLevel,
}: Pick<Schemas['SkillProgress'], 'level' | 'previousLevel'>): SegmentState[] {
  const levelIndex = level ? cefrLevels.indexOf(level) : -1;
  const previousIndex = previousLevel ? cefrLevels.indexOf(previousLevel) : levelIndex;
  return cefrLevels.map((_level, index) => {
    if (index > levelIndex) return 'ahead';
    return index > previousIndex ? 'gained' : 'reached';
  });
}
