import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketForm } from '@/components/ticket/TicketForm';
import { MessageState } from '@/components/ui/MessageState';
import { NotFoundState, ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { findChangeRefusal } from '@/domain/orders/status';
import type { Order } from '@/domain/schemas/order';
import { useOrder } from '@/hooks/useOrders';
import { useSecurity } from '@/hooks/useSecurity';
import { goBack } from '@/services/navigation';

function ModificationForm({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const security = useSecurity(order.securityId);
  const refusal = findChangeRefusal(order, 'modify');
  if (refusal)
    return (
      <MessageState
        icon="lock-closed-outline"
        tone="pending"
        title={t(`changeRefusal.${refusal}`)}
        action={{ label: t('common.close'), onPress: goBack }}
      />
    );
  return (
    <ResourceView resource={security}>
      {({ instrument }) => (
        <TicketForm
          instrument={instrument}
          accountId={order.accountId}
          side={order.side}
          original={order}
        />
      )}
    </ResourceView>
  );
}

export default function ModifyOrderScreen(): ReactNode {
  const { t } = useTranslation();
  const order = useOrder(useLocalSearchParams<{ orderId: string }>().orderId);
  return (
    <Screen
      showsPrices
      title={t(order.data ? `ticket.modifyTitle.${order.data.side}` : 'orders.modify')}
    >
      <ResourceView resource={order}>
        {(data) => (data ? <ModificationForm order={data} /> : <NotFoundState />)}
      </ResourceView>
    </Screen>
  );
}
