import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '@/domain/money/format';
import type { InboxItem, InboxSettings } from '@/domain/schemas/inbox';
import { useAlertText } from '@/hooks/useAlertText';
import { useFormat } from '@/hooks/useFormat';
import { isUnread, saveInboxSettings } from '@/hooks/useInbox';
import { useSession } from '@/hooks/useSession';
import { SecurityRow } from '../security/SecurityRow';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ListBody } from '../ui/ListBody';
import { MessageState } from '../ui/MessageState';
import { Caption } from '../ui/Text';

const ICONS = {
  alert: { name: 'alarm-outline', tone: 'pending' },
  fill: { name: 'checkmark', tone: 'gain' },
  rejected: { name: 'close', tone: 'loss' },
  expired: { name: 'time-outline', tone: 'muted' },
} as const;

function InboxRow({ item, isNew }: { item: InboxItem; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormat();
  const describeAlert = useAlertText();
  const { security } = item;
  const subtitle =
    item.kind === 'alert'
      ? t('inbox.alert', {
          condition: describeAlert(item.alertKind, item.threshold, security),
          price: formatPrice(item.price, security),
        })
      : t(`inbox.${item.kind}`, {
          side: t(`side.${item.side}`),
          filled: formatNumber(item.filledQty),
          quantity: formatNumber(item.quantity),
        });
  return (
    <SecurityRow
      listing={security}
      leading={<IconTile {...ICONS[item.kind]} size={44} />}
      subtitle={subtitle}
      onPress={() =>
        router.navigate(
          item.kind === 'alert' ? `/security/${security.id}` : `/order/${item.orderId}`,
        )
      }
      trailing={
        <View style={layout.trailing}>
          <Caption>{formatDate(item.time, 'dateTime')}</Caption>
          {item.kind === 'alert' && item.delayed && (
            <Badge label={t('connection.delayed')} tone="pending" />
          )}
          {isNew && <Badge label={t('inbox.new')} tone="primary" />}
        </View>
      }
    />
  );
}

interface InboxListProps {
  items: InboxItem[];
  settings: InboxSettings | null;
  onEndReached: () => void;
}

export function InboxList({ items, settings, onEndReached }: InboxListProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  // Items stay marked as new during this visit, although the read mark moves at once.
  const [settingsOnEntry] = useState(settings);
  const newestUnreadTime = items.find((item) => isUnread(item, settings))?.time;
  useEffect(() => {
    if (newestUnreadTime) saveInboxSettings(userId, { readAt: newestUnreadTime }).catch(noop);
  }, [userId, newestUnreadTime]);

  return (
    <ListBody
      data={items}
      keyExtractor={({ id }) => id}
      onEndReached={onEndReached}
      ListEmptyComponent={
        <MessageState
          icon="file-tray-outline"
          title={t('inbox.empty')}
          message={t('inbox.emptyMessage')}
        />
      }
      renderItem={({ item }) => <InboxRow item={item} isNew={isUnread(item, settingsOnEntry)} />}
    />
  );
}
