import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { computeChangePct } from '@/domain/money/decimal';
import type { Rating, Recommendation } from '@/domain/schemas/research';
import { useFormat } from '@/hooks/useFormat';
import { useLastPrice } from '@/hooks/useQuotes';
import { SecurityRow } from '../security/SecurityRow';
import { Badge } from '../ui/Badge';
import { PercentChange } from '../ui/Change';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const RATING_TONES: Record<Rating, Tone> = { buy: 'gain', hold: 'pending', sell: 'loss' };

export function RatingAndTarget({
  security,
  rating,
  targetPrice,
}: Pick<Recommendation, 'security' | 'rating' | 'targetPrice'>): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const upsidePct = computeChangePct(targetPrice, useLastPrice(security.id));
  return (
    <View style={layout.trailing}>
      <Text variant="value">
        {t('recommendations.target', { price: formatPrice(targetPrice, security) })}
      </Text>
      <View style={layout.row}>
        <PercentChange value={upsidePct} />
        <Badge label={t(`recommendations.rating.${rating}`)} tone={RATING_TONES[rating]} />
      </View>
    </View>
  );
}

export function RecommendationRow({
  recommendation,
}: {
  recommendation: Recommendation;
}): ReactNode {
  const { getName, formatDate } = useFormat();
  const { security, analyst, analystHe, date } = recommendation;
  const subtitle = `${getName({ name: analyst, nameHe: analystHe })}\n${formatDate(date, 'date')}`;
  return (
    <SecurityRow
      listing={security}
      subtitle={subtitle}
      trailing={<RatingAndTarget {...recommendation} />}
    />
  );
}
