import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '@/domain/money/format';
import type { Fill, Order } from '@/domain/schemas/order';
import type { Listing } from '@/domain/schemas/security';
import { useFormat } from '@/hooks/useFormat';
import { useFills } from '@/hooks/useOrders';
import { TextButton } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { InlineResource } from '../ui/ResourceView';
import { Caption } from '../ui/Text';

function FillRow({ fill, listing }: { fill: Fill; listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice, formatDate } = useFormat();
  return (
    <ListRow
      title={t('common.quantityAtPrice', {
        quantity: formatNumber(fill.quantity),
        price: formatPrice(fill.price, listing),
      })}
      trailing={<Caption>{formatDate(fill.time, 'preciseDateTime')}</Caption>}
    />
  );
}

/** Paged, so that an iceberg's hundreds of fills do not bury the sections below them. */
export function FillList({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const resource = useFills(order.id);
  if (order.fillIds.length === 0) return <Caption>{t('orders.noFills')}</Caption>;
  return (
    <InlineResource resource={resource}>
      {(fills) => (
        <View>
          {fills.map((fill) => (
            <FillRow key={fill.id} fill={fill} listing={order.security} />
          ))}
          {resource.isPageFull && fills.length < order.fillIds.length && (
            <TextButton label={t('orders.moreFills')} onPress={resource.loadMore} />
          )}
        </View>
      )}
    </InlineResource>
  );
}
