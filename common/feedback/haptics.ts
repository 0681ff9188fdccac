import * as Haptics from 'expo-haptics';

// A phone without a haptic engine rejects these calls, which is no failure for the user.
const ignoreRejection = (): void => undefined;

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreRejection);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreRejection);
}
