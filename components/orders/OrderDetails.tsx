import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney, formatNumber } from '@/domain/money/format';
import { isActiveStatus } from '@/domain/orders/status';
import type { Order } from '@/domain/schemas/order';
import { useFormat } from '@/hooks/useFormat';
import { useOrderActions } from '@/hooks/useOrderActions';
import { useFills } from '@/hooks/useOrders';
import { setCrashTag } from '@/services/crash-reports';
import { Footer, ListBody } from '../ui/Body';
import { Button, ButtonRow } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { DetailRow, StatGrid } from '../ui/Details';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { InlineResource } from '../ui/ResourceView';
import { Caption } from '../ui/Text';
import { OrderStatusCard } from './OrderStatus';
import { TermRows } from './TermRows';

function TermsAndTimeline({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <View style={[layout.nextSection, layout.sections]}>
      <Section title={t('orders.terms')}>
        <Card>
          <TermRows terms={order} listing={order.security} />
        </Card>
      </Section>
      <Section title={t('orders.timeline')}>
        <Card>
          {order.timeline.map(({ event, time }, index) => (
            <DetailRow
              key={index}
              label={t(`timeline.${event}`)}
              value={formatDate(time, 'preciseDateTime')}
            />
          ))}
        </Card>
      </Section>
    </View>
  );
}

export function OrderDetails({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice, formatDate } = useFormat();
  const { canCancel, canModify, cancelOrder, openModification } = useOrderActions(order);
  const fills = useFills(order.id);
  const { security, orderNumber } = order;
  useEffect(() => setCrashTag('orderNumber', orderNumber), [orderNumber]);

  const header = (
    <View style={layout.sections}>
      <View style={layout.stack}>
        <OrderStatusCard order={order} />
        <StatGrid
          stats={[
            { label: t('orders.number'), value: orderNumber },
            { label: t('orders.averagePrice'), value: formatPrice(order.avgFillPrice, security) },
            {
              label: t('orders.filledValue'),
              value: formatMoney(order.filledValue, security.currency),
            },
            { label: t('ticket.fee'), value: formatMoney(order.fee, security.currency) },
          ]}
        />
      </View>
      <Section title={t('orders.fills')} />
    </View>
  );
  return (
    <>
      <ListBody
        data={fills.data}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <InlineResource resource={fills}>
            {() => <Caption style={layout.nextLine}>{t('orders.noFills')}</Caption>}
          </InlineResource>
        }
        ListFooterComponent={<TermsAndTimeline order={order} />}
        renderItem={({ item: { quantity, price, time } }) => (
          <ListRow
            title={t('common.quantityAtPrice', {
              quantity: formatNumber(quantity),
              price: formatPrice(price, security),
            })}
            trailing={<Caption>{formatDate(time, 'preciseDateTime')}</Caption>}
          />
        )}
      />
      {isActiveStatus(order.status) && (
        <Footer>
          <ButtonRow>
            <Button
              isInRow
              variant="outlined"
              tone="loss"
              label={t('orders.cancel')}
              disabled={!canCancel}
              onPress={cancelOrder}
            />
            <Button
              isInRow
              label={t('orders.modify')}
              disabled={!canModify}
              onPress={openModification}
            />
          </ButtonRow>
        </Footer>
      )}
    </>
  );
}
