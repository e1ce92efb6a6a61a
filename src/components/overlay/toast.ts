import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { getErrorMessage } from '@/lib/api/errors';

type ToastTone = 'success' | 'error' | 'info';

const DURATIONS_MS: Record<ToastTone, number> = { success: 2500, info: 3500, error: 5000 };

export const useToastStore = create<{ toast: { message: string; tone: ToastTone } | null }>(() => ({
  toast: null,
}));

export function showToast(message: string, tone: ToastTone = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
  // Rejects on devices without a vibrator, where the toast alone is enough.
  if (tone !== 'info') playHaptic(tone).catch(() => undefined);
}

/** Shows the user-facing message of a failed request. Fits a mutation's `onError`. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Hides each toast after the duration of its tone. */
export function useToastTimeout(): void {
  const toast = useToastStore((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);
}

async function playHaptic(tone: 'success' | 'error'): Promise<void> {
  if (tone === 'success') await Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  else await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}
