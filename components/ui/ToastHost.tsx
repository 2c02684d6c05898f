import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/useTheme';
import { hideToast, useOverlayStore } from '@/stores/overlays';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4000;

export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const toast = useOverlayStore((state) => state.toast);
  const palette = usePalette();
  const top = useSafeAreaInsets().top + SPACE.xs;

  useAnnouncement(toast && [toast.title, toast.detail].join(' '));
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { tone, title, detail, href } = toast;

  function openToast(): void {
    hideToast();
    if (href) router.navigate(href);
  }

  return (
    <View
      role="status"
      style={[
        layout.row,
        styles.toast,
        { top, backgroundColor: palette.tints[tone], borderColor: palette[tone] },
      ]}
    >
      <Icon name={tone === 'gain' ? 'checkmark-circle' : 'alert-circle'} size={28} tone={tone} />
      <Touchable onPress={openToast} style={layout.fill}>
        <Text variant="value">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </Touchable>
      <IconButton icon="close" label={t('common.dismiss')} onPress={hideToast} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: SPACE.md,
    end: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    padding: SPACE.xs,
    paddingStart: SPACE.md,
  },
});
