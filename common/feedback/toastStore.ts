import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getErrorMessage } from './getErrorMessage';

export interface Toast {
  message: string;
  tone: 'success' | 'error';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
