import { router } from 'expo-router';
import type { Schemas } from '@/common/api/types';
import { useOpenRecord, useOpenUnitScreen } from '@/common/hooks/useOpenRecord';

/** Opens an activity's record or, for a change to a whole unit, the screen that shows the change. */
export function useOpenActivity(): (activity: Schemas['Activity']) => void {
  const openRecord = useOpenRecord();
  const openUnitScreen = useOpenUnitScreen();
  return (activity) => {
    switch (activity.type) {
      case 'credit_added':
      case 'credit_removed':
        return router.push(`/units/${activity.unitId}/credit`);
      case 'settings_updated':
        return openUnitScreen(activity.unitId, '/settings');
      case 'payment_details_updated':
        return openUnitScreen(activity.unitId, '/settings/payment-details');
      case 'students_imported':
      case 'teachers_imported':
      case 'changes_imported':
        return openUnitScreen(activity.unitId, '/people');
      default:
        return openRecord(activity);
    }
  };
}
