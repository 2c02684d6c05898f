import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Order } from '@/domain/schemas/order';
import { useOrder } from '@/hooks/useOrders';
import { useOrderText } from '@/hooks/useOrderText';
import type { Submission } from '@/stores/submission';
import { OrderStatusCard } from '../orders/OrderStatus';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/Details';
import { layout } from '../ui/layout';
import { MessageState } from '../ui/MessageState';
import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/Skeleton';
import { IssueNotices } from './IssueNotices';

const PLACED_STATES = {
  sent: { icon: 'checkmark', tone: 'gain' },
  queued: { icon: 'time-outline', tone: 'pending' },
  rejected: { icon: 'close', tone: 'loss' },
} as const;

function getPlacedState({ status, note }: Order): keyof typeof PLACED_STATES {
  if (status === 'rejected') return 'rejected';
  return note?.code === 'outsideHours' ? 'queued' : 'sent';
}

function PlacedOrder({ acknowledged }: { acknowledged: Order }): ReactNode {
  const { t } = useTranslation();
  const order = useOrder(acknowledged.id).data ?? acknowledged;
  const { describeTerms } = useOrderText(order.security);
  const state = getPlacedState(order);
  return (
    <View style={layout.stack}>
      <MessageState
        {...PLACED_STATES[state]}
        title={t(`result.${state}`)}
        message={describeTerms(order)}
      />
      <Card>
        <DetailRow isTotal label={t('orders.number')} value={order.orderNumber} />
      </Card>
      <OrderStatusCard order={order} />
    </View>
  );
}

export function SubmissionOutcome({
  submission: { result, security, errorCode },
}: {
  submission: Submission;
}): ReactNode {
  const { t } = useTranslation();
  if (result?.outcome === 'placed') return <PlacedOrder acknowledged={result.order} />;
  if (!result || result.outcome === 'unknown') {
    return (
      <View>
        {result ? (
          <MessageState
            icon="hourglass-outline"
            tone="pending"
            title={t('result.unknown')}
            message={t('result.unknownMessage')}
          />
        ) : (
          <MessageState icon="paper-plane-outline" title={t('result.sending')} />
        )}
        <Spinner />
      </View>
    );
  }
  return (
    <View style={layout.stack}>
      <MessageState
        icon="close"
        tone="loss"
        title={t('result.notPlaced')}
        message={t('result.notPlacedMessage')}
      />
      {result.outcome === 'invalid' && security && (
        <IssueNotices issues={result.issues} listing={security} />
      )}
      {errorCode && <Notice tone="loss" message={t(`errors.${errorCode}`)} />}
    </View>
  );
}
