import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toLocalDate } from '@/domain/market/clock';
import type { Order, OrderFilter } from '@/domain/schemas/order';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { layout } from '../ui/layout';
import { ListBody } from '../ui/ListBody';
import { MessageState } from '../ui/MessageState';
import { Text } from '../ui/Text';
import { OrderRow } from './OrderRow';

interface OrderListProps {
  orders: Order[];
  filter: OrderFilter;
  onEndReached: () => void;
}

export function OrderList({ orders, filter, onEndReached }: OrderListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = toLocalDate(useNow());
  return (
    <ListBody
      data={orders}
      keyExtractor={({ id }) => id}
      onEndReached={onEndReached}
      ListEmptyComponent={
        <MessageState
          icon="receipt-outline"
          title={t('orders.empty')}
          message={t(`orders.emptyMessage.${filter}`)}
        />
      }
      renderItem={({ item, index }) => {
        const date = toLocalDate(item.createdAt);
        const previous = orders[index - 1];
        const startsDay = !previous || toLocalDate(previous.createdAt) !== date;
        return (
          <View style={startsDay && previous && layout.nextSection}>
            {startsDay && (
              <Text variant="chip" tone="muted" role="heading" aria-level={2}>
                {date === today ? t('portfolio.today') : formatDate(date, 'date')}
              </Text>
            )}
            <OrderRow order={item} />
          </View>
        );
      }}
    />
  );
}
