import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getErrorMessage } from './getErrorMessage';

const TOAST_DURATION_MS = 4_000;

export interface Toast {
  message: string;
  tone: 'success' | 'error';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
