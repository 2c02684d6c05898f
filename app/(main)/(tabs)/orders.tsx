import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OrderList } from '@/components/orders/OrderList';
import { ChipGroup } from '@/components/ui/Chips';
import { layout } from '@/components/ui/layout';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { orderFilterSchema } from '@/domain/schemas/order';
import { useOrders } from '@/hooks/useOrders';

export default function OrdersTab(): ReactNode {
  const { t } = useTranslation();
  const filter = orderFilterSchema.safeParse(useLocalSearchParams().filter).data ?? 'open';
  const orders = useOrders(filter);
  return (
    <Screen isTab title={t('tabs.orders')}>
      <View style={layout.gutter}>
        <ChipGroup
          label={t('common.view')}
          options={orderFilterSchema.options}
          selected={filter}
          onSelect={(option) => router.setParams({ filter: option })}
          getLabel={(option) => t(`orders.filters.${option}`)}
        />
      </View>
      <ResourceView resource={orders}>
        {(data) => (
          <OrderList key={filter} orders={data} filter={filter} onEndReached={orders.loadMore} />
        )}
      </ResourceView>
    </Screen>
  );
}
