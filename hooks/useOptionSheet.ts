import { useActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAccessStore } from '@/stores/session';
import { useTextStyle } from './useTextStyle';
import { usePalette, useSchemeName } from './useTheme';

export interface SheetOption {
  label: string;
  onSelect: () => void;
  isDestructive?: boolean;
}

export function useOptionSheet(): (title: string, options: readonly SheetOption[]) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const { t } = useTranslation();
  const palette = usePalette();
  const userInterfaceStyle = useSchemeName();
  const { bottom } = useSafeAreaInsets();
  const textStyle = useTextStyle('input');
  const titleTextStyle = useTextStyle('section');

  return (title, options) => {
    Keyboard.dismiss();
    showActionSheetWithOptions(
      {
        title,
        options: [...options.map(({ label }) => label), t('common.close')],
        cancelButtonIndex: options.length,
        destructiveButtonIndex: options.flatMap(({ isDestructive }, index) =>
          isDestructive ? index : [],
        ),
        userInterfaceStyle,
        textStyle,
        titleTextStyle,
        destructiveColor: palette.loss,
        cancelButtonTintColor: palette.muted,
        containerStyle: {
          backgroundColor: palette.page,
          borderTopStartRadius: RADIUS.dialog,
          borderTopEndRadius: RADIUS.dialog,
          paddingHorizontal: SPACE.xs,
          paddingBottom: bottom + SPACE.sm,
        },
      },
      (index) => {
        // The native iOS sheet stays open above the unlock and sign-in screens.
        if (index !== undefined && useAccessStore.getState().status === 'active')
          options[index]?.onSelect();
      },
    );
  };
}
