import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isActiveStatus } from '@/domain/orders/status';
import type { Order } from '@/domain/schemas/order';
import { useFormat } from '@/hooks/useFormat';
import { useOptionSheet } from '@/hooks/useOptionSheet';
import { useOrderActions } from '@/hooks/useOrderActions';
import { cacheOrder } from '@/hooks/useOrders';
import { SecurityRow } from '../security/SecurityRow';
import { IconButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { Caption } from '../ui/Text';
import { FillProgress, StatusBadge } from './OrderStatus';

function OrderMenu({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const showOptions = useOptionSheet();
  const { canCancel, canModify, cancelOrder, openModification } = useOrderActions(order);
  const title = t('orders.actions', { orderNumber: order.orderNumber });
  const options = [
    ...(canModify ? [{ label: t('orders.modify'), onSelect: openModification }] : []),
    { label: t('orders.cancel'), onSelect: cancelOrder, isDestructive: true },
  ];
  return (
    <IconButton
      icon="ellipsis-vertical"
      tone="muted"
      label={title}
      disabled={!canCancel}
      onPress={() => showOptions(title, options)}
    />
  );
}

export function OrderRow({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice, formatDate } = useFormat();
  const { side, type, security, status } = order;
  const price =
    (isActiveStatus(status) ? null : order.avgFillPrice) ?? order.limitPrice ?? order.triggerPrice;

  function openOrder(): void {
    cacheOrder(order);
    router.navigate(`/order/${order.id}`);
  }

  return (
    <SecurityRow
      listing={security}
      subtitle={[
        t(`side.${side}`),
        security.type !== 'fund' && t(`orderType.${type}`),
        price && formatPrice(price, security),
      ]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <View style={layout.trailing}>
          <StatusBadge order={order} />
          <Caption>{formatDate(order.createdAt, 'time')}</Caption>
        </View>
      }
      footer={<FillProgress order={order} />}
      accessory={isActiveStatus(status) && <OrderMenu key={order.id} order={order} />}
      onPress={openOrder}
    />
  );
}
