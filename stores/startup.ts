import { create } from 'zustand';
import { getServices } from '@/services/app-services';
import { reportError } from '@/services/crash-reports';
import { getDeviceLanguage, loadLanguage } from '@/services/i18n';
import { watchNetwork } from './connection';
import { usePreferences } from './preferences';
import { restoreSession } from './session';

export const useStartupStore = create(() => ({ isRestored: false }));

async function restoreLanguage(): Promise<void> {
  await usePreferences.persist.rehydrate();
  const language = usePreferences.getState().language ?? getDeviceLanguage();
  await Promise.all([
    loadLanguage(language),
    getServices().device.applyLanguage(language, { allowRestart: false }),
  ]);
}

/** Loads everything that the first screen needs from the device, without the network. */
export async function restoreApp(): Promise<void> {
  watchNetwork();
  await Promise.all([restoreLanguage(), restoreSession()].map((step) => step.catch(reportError)));
  useStartupStore.setState({ isRestored: true });
}
