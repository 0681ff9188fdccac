import type { Schemas } from '@/common/api/types';

export type UnitGroup = Schemas['NetworkPricePreview']['groups'][number];

export function getGroupKey({ units }: UnitGroup): string {
  return units.map((unit) => unit.id).join();
}

/** The units that have `editedPrice`, or else those with the most common price or none. `groups` is largest first. */
export function isGroupPreselected(
  group: UnitGroup,
  groups: UnitGroup[],
  editedPrice?: Schemas['CoursePrice'],
): boolean {
  if (editedPrice) return group.previousPrice?.tuitionAmount === editedPrice.tuitionAmount;
  return group.previousPrice === null || group === groups.find(({ previousPrice }) => previousPrice !== null);
}
