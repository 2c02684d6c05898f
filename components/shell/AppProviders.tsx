import { QueryClientProvider } from '@tanstack/react-query';
import { LocaleProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { MAX_COLUMN_WIDTH, PALETTES } from '@/constants/theme';
import { LanguageContext, PaletteContext, useSchemeName } from '@/hooks/useTheme';
import { queryClient } from '@/services/query-client';
import { WindowRoot } from '../ui/DirectionView';
import { layout } from '../ui/layout';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const isHebrew = useTranslation().i18n.language === 'he';
  const schemeName = useSchemeName();
  const palette = PALETTES[schemeName];
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  return (
    <QueryClientProvider client={queryClient}>
      <PaletteContext value={palette}>
        <LanguageContext value={isHebrew ? 'he' : 'en'}>
          <LocaleProvider direction={isHebrew ? 'rtl' : 'ltr'}>
            <GestureHandlerRootView style={styles.column}>
              <KeyboardProvider>
                <WindowRoot style={layout.fill}>
                  <StatusBar style={schemeName === 'dark' ? 'light' : 'dark'} />
                  {children}
                </WindowRoot>
              </KeyboardProvider>
            </GestureHandlerRootView>
          </LocaleProvider>
        </LanguageContext>
      </PaletteContext>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
});
