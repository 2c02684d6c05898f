import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { findChangeRefusal } from '@/domain/orders/status';
import type { Order } from '@/domain/schemas/order';
import { callOperation } from '@/services/callable';
import { requestConfirmation, showToast } from '@/stores/overlays';
import { useCommand } from './useCommand';
import { useIsOnline } from './useConnection';
import { cacheOrder } from './useOrders';

interface OrderActions {
  canCancel: boolean;
  canModify: boolean;
  cancelOrder: () => void;
  openModification: () => void;
}

export function useOrderActions(order: Order): OrderActions {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cancellation = useCommand(async () => {
    const isConfirmed = await requestConfirmation({
      tone: 'loss',
      title: t('orders.cancelTitle', { orderNumber: order.orderNumber }),
      message: t('orders.cancelMessage'),
      confirmLabel: t('orders.cancelConfirm'),
      cancelLabel: t('orders.keep'),
    });
    if (!isConfirmed) return;
    const result = await callOperation('cancelOrder', { orderId: order.id });
    if ('order' in result) cacheOrder(result.order);
    if (result.outcome === 'refused')
      showToast({ tone: 'loss', title: t(`changeRefusal.${result.reason}`) });
  });

  return {
    canCancel: isOnline && !cancellation.isPending && !findChangeRefusal(order, 'cancel'),
    canModify: isOnline && !findChangeRefusal(order, 'modify'),
    cancelOrder: () => cancellation.mutate(),
    openModification: () => {
      cacheOrder(order);
      router.navigate({ pathname: '/trade/modify', params: { orderId: order.id } });
    },
  };
}
