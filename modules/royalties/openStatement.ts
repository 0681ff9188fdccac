import { router } from 'expo-router';

export function openStatement({ unitId, month }: { unitId: string; month: string }): void {
  router.push(`/units/${unitId}/royalty-statement?month=${month}`);
}
