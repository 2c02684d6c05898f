import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RecommendationRow } from '@/components/research/RecommendationRow';
import { QuotedList } from '@/components/security/QuotedList';
import { TextButton } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { layout } from '@/components/ui/layout';
import { MessageState } from '@/components/ui/MessageState';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { Caption } from '@/components/ui/Text';
import { getRegion } from '@/domain/market/quotes';
import { regionSchema, type Region } from '@/domain/schemas/quote';
import { ratingSchema, type Rating, type Recommendation } from '@/domain/schemas/research';
import { useOptionSheet } from '@/hooks/useOptionSheet';
import { useRecommendations } from '@/hooks/useResearch';

export default function RecommendationsScreen(): ReactNode {
  const { t } = useTranslation();
  const showOptions = useOptionSheet();
  const recommendations = useRecommendations();
  const [rating, setRating] = useState<Rating | null>(null);
  const [region, setRegion] = useState<Region | null>(null);

  const getRegionLabel = (option: Region | null): string =>
    t(option ? `groups.${option}` : 'recommendations.allRegions');
  const regionOptions = [null, ...regionSchema.options].map((option) => ({
    label: getRegionLabel(option),
    onSelect: () => setRegion(option),
  }));
  const matchesFilters = (item: Recommendation): boolean =>
    (!rating || item.rating === rating) &&
    (!region || getRegion(item.security.exchange) === region);
  return (
    <Screen showsPrices title={t('recommendations.title')}>
      <View style={layout.gutter}>
        <ChipGroup
          label={t('recommendations.ratingFilter')}
          options={[null, ...ratingSchema.options]}
          selected={rating}
          onSelect={setRating}
          getLabel={(option) => t(option ? `recommendations.rating.${option}` : 'common.all')}
        />
        <View style={layout.row}>
          <TextButton
            icon="chevron-down"
            label={getRegionLabel(region)}
            onPress={() => showOptions(t('markets.region'), regionOptions)}
          />
        </View>
      </View>
      <ResourceView resource={recommendations}>
        {(data) => (
          <QuotedList
            scrollResetKey={`${rating}:${region}`}
            data={data.filter(matchesFilters)}
            getSecurityId={({ securityId }) => securityId}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={<Caption>{t('recommendations.note')}</Caption>}
            ListEmptyComponent={
              <MessageState icon="ribbon-outline" title={t('recommendations.empty')} />
            }
            renderItem={({ item }) => <RecommendationRow recommendation={item} />}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
