import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { moverKindSchema, regionSchema, type MoverKind, type Region } from '@/domain/schemas/quote';
import type { MarketBoard } from '@/hooks/useBoard';
import { SecurityRow } from '../security/SecurityRow';
import { ScrollBody } from '../ui/Body';
import { Section } from '../ui/Card';
import { ChipGroup } from '../ui/Chips';
import { layout } from '../ui/layout';
import { Caption } from '../ui/Text';
import { WatchlistSection } from '../watchlists/WatchlistSection';
import { MarketClock } from './MarketClock';
import { QuoteCarousel } from './QuoteCarousel';

export function MarketOverview({ board }: { board: MarketBoard }): ReactNode {
  const { t } = useTranslation();
  const [region, setRegion] = useState<Region>('israel');
  const [moverKind, setMoverKind] = useState<MoverKind>('gainers');
  const movers = board.movers[region][moverKind];
  return (
    <ScrollBody>
      <View style={layout.stack}>
        <ChipGroup
          label={t('markets.region')}
          options={regionSchema.options}
          selected={region}
          onSelect={setRegion}
          getLabel={(option) => t(`groups.${option}`)}
        />
        <QuoteCarousel
          key={region}
          listings={board.indices[region]}
          sparklines={board.sparklines}
        />
      </View>
      <WatchlistSection />
      <Section title={t('markets.movers', { region: t(`groups.${region}`) })}>
        <View>
          <ChipGroup
            label={t('markets.ranking')}
            options={moverKindSchema.options}
            selected={moverKind}
            onSelect={setMoverKind}
            getLabel={(option) => t(`markets.${option}`)}
          />
          {movers.map((listing) => (
            <SecurityRow key={listing.id} listing={listing} />
          ))}
        </View>
        {movers.length === 0 && <Caption align="center">{t('markets.noMovers')}</Caption>}
      </Section>
      <Section title={t('markets.rates')}>
        <QuoteCarousel listings={board.rates} />
      </Section>
      <MarketClock calendars={board.calendars} />
    </ScrollBody>
  );
}
