import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaletteContext, useSchemeName, VIRTUAL_PALETTES } from '@/hooks/useTheme';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Screen, type ScreenProps } from '../ui/Screen';

/** Violet actions and a fixed notice keep a virtual screen from being mistaken for a real one. */
export function VirtualScreen({ children, ...screenProps }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const palette = VIRTUAL_PALETTES[useSchemeName()];
  return (
    <PaletteContext value={palette}>
      <Screen showsPrices {...screenProps}>
        <View style={layout.gutter}>
          <Notice tone="primary" icon="flask-outline" message={t('virtual.notice')} />
        </View>
        {children}
      </Screen>
    </PaletteContext>
  );
}
