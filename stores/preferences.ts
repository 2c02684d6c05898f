import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { languageSchema, type Language } from '@/domain/schemas/primitives';
import { getServices } from '@/services/app-services';
import { loadLanguage } from '@/services/i18n';
import { createPersistedStore } from './persisted-store';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  /** Null follows the device. */
  language: languageSchema.nullable().default(null),
  appearance: z.enum(APPEARANCES).default('system'),
});

/** Preferences of the device, which outlive sign-out. */
export const usePreferences = createPersistedStore(
  'shaar.preferences',
  AsyncStorage,
  preferencesSchema,
);

export async function changeLanguage(language: Language): Promise<void> {
  // The write is awaited because a change of direction restarts the app on a phone.
  await usePreferences.setState({ language });
  await loadLanguage(language);
  await getServices().device.applyLanguage(language, { allowRestart: true });
}
