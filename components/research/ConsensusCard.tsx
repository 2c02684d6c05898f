import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { computeConsensus } from '@/domain/market/consensus';
import type { Recommendation } from '@/domain/schemas/research';
import type { Listing } from '@/domain/schemas/security';
import { useFormat } from '@/hooks/useFormat';
import { Card, Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Caption } from '../ui/Text';
import { RatingAndTarget } from './RecommendationRow';

export function ConsensusCard({
  listing,
  recommendations,
}: {
  listing: Listing;
  recommendations: Recommendation[];
}): ReactNode {
  const { t } = useTranslation();
  const { getName, formatDate } = useFormat();
  const consensus = computeConsensus(recommendations);
  if (!consensus) return null;
  return (
    <Section title={t('recommendations.title')}>
      <Card holdsRows>
        <ListRow
          title={t('recommendations.consensus')}
          subtitle={t('recommendations.counts', consensus.counts)}
          trailing={<RatingAndTarget security={listing} {...consensus} />}
        />
        {recommendations.map((item) => (
          <ListRow
            key={item.id}
            title={getName({ name: item.analyst, nameHe: item.analystHe })}
            subtitle={formatDate(item.date, 'date')}
            trailing={<RatingAndTarget {...item} />}
            hasDivider={false}
          />
        ))}
      </Card>
      <Caption>{t('recommendations.note')}</Caption>
    </Section>
  );
}
