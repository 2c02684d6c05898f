import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getFontSources } from '@/constants/fonts';
import type { Language } from '@/domain/schemas/primitives';
import { en } from '@/locales/en';
import { he } from '@/locales/he';
import { reportError } from './crash-reports';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Older Android versions report Hebrew by its legacy code, "iw". */
const HEBREW_CODES = ['he', 'iw'];

export const i18n = createInstance().use(initReactI18next);
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en }, he: { translation: he } },
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

export function getDeviceLanguage(): Language {
  return HEBREW_CODES.includes(getLocales()[0].languageCode ?? '') ? 'he' : 'en';
}

export async function loadLanguage(language: Language): Promise<void> {
  await loadAsync({ ...getFontSources(language), ...Ionicons.font }).catch(reportError);
  await i18n.changeLanguage(language);
}
