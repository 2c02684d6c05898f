import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListBody } from '@/components/ui/ListBody';
import { LinkRow } from '@/components/ui/ListRow';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { formatNumber } from '@/domain/money/format';
import { useFormat } from '@/hooks/useFormat';
import { useFundCategories } from '@/hooks/useResearch';

export default function FundCategoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const { getName } = useFormat();
  const categories = useFundCategories();
  return (
    <Screen title={t('funds.title')}>
      <ResourceView resource={categories}>
        {(data) => (
          <ListBody
            data={data}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <LinkRow
                hasDivider
                icon="layers-outline"
                title={getName(item)}
                subtitle={
                  item.fundCount === 1
                    ? t('funds.oneFund')
                    : t('funds.fundCount', { total: formatNumber(item.fundCount) })
                }
                onPress={() => router.navigate(`/funds/${item.id}`)}
              />
            )}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
