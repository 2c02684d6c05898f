import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { isolateLtr } from '@/domain/money/format';
import { useUnreadCount } from '@/hooks/useInbox';
import { usePalette } from '@/hooks/useTheme';
import { IconButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const MAX_SHOWN_COUNT = 9;

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette().loss;
  const unreadCount = useUnreadCount();
  const unread = isolateLtr(
    unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(unreadCount),
  );
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? t('inbox.withUnread', { unread }) : t('inbox.title')}
        onPress={() => router.navigate('/inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={[layout.centre, styles.badge, { backgroundColor }]}>
          <Text variant="badge" tone="onPrimary" allowFontScaling={false}>
            {unread}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: SPACE.xs,
    end: SPACE.xs,
    minWidth: 18,
    height: 18,
    borderRadius: 9,
    paddingHorizontal: SPACE.xs,
    pointerEvents: 'none',
  },
});
