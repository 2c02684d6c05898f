import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderDetails } from '@/components/orders/OrderDetails';
import { NotFoundState, ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { useOrder } from '@/hooks/useOrders';

export default function OrderScreen(): ReactNode {
  const { t } = useTranslation();
  const order = useOrder(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t(order.data ? `ticket.title.${order.data.side}` : 'common.details')}>
      <ResourceView resource={order}>
        {(data) => (data ? <OrderDetails order={data} /> : <NotFoundState />)}
      </ResourceView>
    </Screen>
  );
}
