import { setCrashTag } from '@/services/crash-reports';
import { queryClient, startQueryPersistence } from '@/services/query-client';
import { closeUserStorage, openUserStorage } from '@/services/user-storage';
import { useDraftStore, useReviewStore } from './drafts';
import { answerConfirmation, hideToast } from './overlays';
import { clearQuotes, restoreQuotes } from './quotes';
import { restoreSubmission, useSubmissionStore } from './submission';
import { useUserSettings } from './user-settings';

let stopQueryPersistence: (() => void) | undefined;

/** Empties every in-memory store of the user's data. What is on disk stays. */
export function unloadUserData(): void {
  closeUserStorage();
  stopQueryPersistence?.();
  queryClient.clear();
  clearQuotes();
  useUserSettings.setState(useUserSettings.getInitialState());
  useDraftStore.setState(useDraftStore.getInitialState());
  useReviewStore.setState({ review: null });
  useSubmissionStore.setState(useSubmissionStore.getInitialState());
  hideToast();
  answerConfirmation(false);
  setCrashTag('userId', undefined);
  setCrashTag('orderNumber', undefined);
}

export async function loadUserData(userId: string): Promise<void> {
  unloadUserData();
  await openUserStorage(userId);
  [stopQueryPersistence] = await Promise.all([
    startQueryPersistence(),
    restoreQuotes(),
    restoreSubmission(userId),
    useUserSettings.persist.rehydrate(),
    useDraftStore.persist.rehydrate(),
  ]);
  setCrashTag('userId', userId);
}
