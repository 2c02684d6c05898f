import { mapValues } from 'es-toolkit';
import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '@/constants/theme';
import type { Language } from '@/domain/schemas/primitives';
import { usePreferences } from '@/stores/preferences';

export const VIRTUAL_PALETTES = mapValues(PALETTES, (palette): Palette => ({
  ...palette,
  primary: palette.virtual,
  tints: { ...palette.tints, primary: palette.tints.virtual },
}));

export const PaletteContext = createContext(PALETTES.light);
export const LanguageContext = createContext<Language>('en');

export function useSchemeName(): keyof typeof PALETTES {
  const appearance = usePreferences((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}

export function usePalette(): Palette {
  return use(PaletteContext);
}

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useDirection(): 'rtl' | 'ltr' {
  return useLanguage() === 'he' ? 'rtl' : 'ltr';
}
