import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '@/domain/money/format';
import { isActiveStatus } from '@/domain/orders/status';
import type { Order } from '@/domain/schemas/order';
import { useFormat } from '@/hooks/useFormat';
import { useOrderActions } from '@/hooks/useOrderActions';
import { setCrashTag } from '@/services/crash-reports';
import { Footer, ScrollBody } from '../ui/Body';
import { Button, ButtonRow } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { DetailRow, StatGrid } from '../ui/Details';
import { layout } from '../ui/layout';
import { FillList } from './FillList';
import { OrderStatusCard } from './OrderStatus';
import { TermRows } from './TermRows';

function Timeline({ timeline }: Pick<Order, 'timeline'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return timeline.map(({ event, time }, index) => (
    <DetailRow
      key={index}
      label={t(`timeline.${event}`)}
      value={formatDate(time, 'preciseDateTime')}
    />
  ));
}

export function OrderDetails({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { canCancel, canModify, cancelOrder, openModification } = useOrderActions(order);
  const { security, orderNumber } = order;
  useEffect(() => setCrashTag('orderNumber', orderNumber), [orderNumber]);

  return (
    <>
      <ScrollBody>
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
        <Section title={t('orders.fills')}>
          <FillList order={order} />
        </Section>
        <Section title={t('orders.terms')}>
          <Card>
            <TermRows terms={order} listing={security} />
          </Card>
        </Section>
        <Section title={t('orders.timeline')}>
          <Card>
            <Timeline timeline={order.timeline} />
          </Card>
        </Section>
      </ScrollBody>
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
