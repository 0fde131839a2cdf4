import { create } from 'zustand';

import { announceMessage } from './announce';
import type { IconName } from '../theme';

export const TOAST_DURATION_MS = 5000;

export interface ToastOptions {
  message: string;
  variant?: 'success' | 'error';
  icon?: IconName;
  actions?: { label: string; onPress: () => void }[];
}

export interface Toast extends ToastOptions {
  /** In milliseconds since the epoch. */
  expiresAt: number;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let expiryTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(expiryTimer);
  useToastStore.setState({ toast: null });
}

/** Replaces the current toast and announces its message. */
export function showToast(options: ToastOptions): void {
  clearTimeout(expiryTimer);
  expiryTimer = setTimeout(dismissToast, TOAST_DURATION_MS);
  useToastStore.setState({ toast: { ...options, expiresAt: Date.now() + TOAST_DURATION_MS } });
  announceMessage(options.message);
}
