import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@/domain/schemas/primitives';
import { getServices } from '@/services/app-services';
import { loadLanguage } from '@/services/i18n';
import { createPersistedStore } from './persisted-store';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  appearance: (typeof APPEARANCES)[number];
}

/** Preferences of the device, which outlive sign-out. */
export const usePreferences = createPersistedStore<Preferences>('shaar.preferences', AsyncStorage, {
  language: null,
  appearance: 'system',
});

export async function changeLanguage(language: Language): Promise<void> {
  // The write is awaited because a change of direction restarts the app on a phone.
  await usePreferences.setState({ language });
  await loadLanguage(language);
  await getServices().device.applyLanguage(language, { allowRestart: true });
}
