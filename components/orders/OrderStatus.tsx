import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { formatNumber, isolateLtr } from '@/domain/money/format';
import type { Order, OrderStatus } from '@/domain/schemas/order';
import { useOrderText } from '@/hooks/useOrderText';
import { SecurityRow } from '../security/SecurityRow';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Caption } from '../ui/Text';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  pending: 'pending',
  open: 'primary',
  partiallyFilled: 'pending',
  filled: 'gain',
  cancelled: 'muted',
  expired: 'muted',
  rejected: 'loss',
};

export function StatusBadge({
  order: { status, pendingRequest, note },
}: {
  order: Order;
}): ReactNode {
  const { t } = useTranslation();
  if (pendingRequest)
    return <Badge label={t(`orders.requested.${pendingRequest}`)} tone="pending" />;
  if (note?.code === 'awaitingTrigger')
    return <Badge label={t('orders.awaitingTrigger')} tone="pending" />;
  return <Badge label={t(`orderStatus.${status}`)} tone={STATUS_TONES[status]} />;
}

export function FillProgress({ order: { filledQty, quantity } }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <ProgressBar fraction={Number(filledQty) / Number(quantity)} tone="gain" />
      </View>
      <Caption style={layout.shrink}>
        {t('orders.progress', {
          progress: isolateLtr(`${formatNumber(filledQty)}/${formatNumber(quantity)}`),
        })}
      </Caption>
    </View>
  );
}

export function OrderStatusCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { describeNote } = useOrderText(order.security);
  return (
    <View style={layout.stack}>
      <Card holdsRows>
        <SecurityRow
          listing={order.security}
          trailing={<StatusBadge order={order} />}
          footer={<FillProgress order={order} />}
          hasDivider={false}
        />
      </Card>
      {order.note && <Notice tone="pending" message={describeNote(order.note)} />}
      {order.rejectReason && (
        <Notice tone="loss" message={t(`rejectReason.${order.rejectReason}`)} />
      )}
    </View>
  );
}
