import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getErrorMessage } from './getErrorMessage';

export interface Toast {
  message: string;
  tone: 'success' | 'error';
  action?: { label: string; onPress(): void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(toast: Toast): void {
  if (useToastStore.getState().toast === toast) useToastStore.setState({ toast: null });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

/** Reports a completed action, with an Undo button that calls `undo` once and reports its result. */
export function showUndoToast(message: string, undo: () => Promise<unknown>): Toast {
  function runUndo(): void {
    hideToast(toast);
    undo().then(() => showToast(t('undone')), showErrorToast);
  }

  const toast: Toast = { message, tone: 'success', action: { label: t('undo'), onPress: runUndo } };
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(message);
  return toast;
}
