import type { Href } from 'expo-router';
import { create } from 'zustand';

export interface Toast {
  tone: 'gain' | 'loss';
  title: string;
  detail?: string;
  href?: Href;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  tone: 'loss' | 'pending';
}

interface OverlayState {
  toast: Toast | null;
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useOverlayStore = create<OverlayState>(() => ({ toast: null, confirmation: null }));

export function showToast(toast: Toast): void {
  useOverlayStore.setState({ toast });
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: null });
}

export function answerConfirmation(isConfirmed: boolean): void {
  useOverlayStore.getState().confirmation?.resolve(isConfirmed);
  useOverlayStore.setState({ confirmation: null });
}

export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) =>
    useOverlayStore.setState({ confirmation: { ...confirmation, resolve } }),
  );
}
