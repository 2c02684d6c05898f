import { Heebo_400Regular } from '@expo-google-fonts/heebo/400Regular';
import { Heebo_500Medium } from '@expo-google-fonts/heebo/500Medium';
import { Heebo_600SemiBold } from '@expo-google-fonts/heebo/600SemiBold';
import { Heebo_700Bold } from '@expo-google-fonts/heebo/700Bold';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { mapKeys } from 'es-toolkit';
import type { FontSource } from 'expo-font';
import type { Language } from '@/domain/schemas/primitives';

const FONT_FILES = {
  en: {
    400: PlusJakartaSans_400Regular,
    500: PlusJakartaSans_500Medium,
    600: PlusJakartaSans_600SemiBold,
    700: PlusJakartaSans_700Bold,
  },
  he: { 400: Heebo_400Regular, 500: Heebo_500Medium, 600: Heebo_600SemiBold, 700: Heebo_700Bold },
};

export function getFontFamily(language: Language, weight: number): string {
  return `shaar-${language}-${weight}`;
}

export function getFontSources(language: Language): Record<string, FontSource> {
  return mapKeys(FONT_FILES[language], (_source, weight) =>
    getFontFamily(language, Number(weight)),
  );
}
