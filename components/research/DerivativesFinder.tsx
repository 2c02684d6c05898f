import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChainSelection, DerivativeSeries } from '@/domain/schemas/research';
import type { Listing } from '@/domain/schemas/security';
import { useFormat } from '@/hooks/useFormat';
import { useOptionSheet } from '@/hooks/useOptionSheet';
import { useDerivativeChain } from '@/hooks/useResearch';
import { LivePrice } from '../security/SecurityRow';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/Chips';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { MessageState } from '../ui/MessageState';
import { ResourceView } from '../ui/ResourceView';
import { OptionChain } from './OptionChain';

function SelectedChain({
  selection,
  underlying,
}: {
  selection: ChainSelection;
  underlying: Listing;
}): ReactNode {
  const chain = useDerivativeChain(selection);
  return (
    <ResourceView resource={chain}>
      {(derivatives) => <OptionChain derivatives={derivatives} underlying={underlying} />}
    </ResourceView>
  );
}

export function DerivativesFinder({ allSeries }: { allSeries: DerivativeSeries[] }): ReactNode {
  const { t } = useTranslation();
  const { getName, formatDate } = useFormat();
  const showOptions = useOptionSheet();
  const [choice, setChoice] = useState<Partial<ChainSelection>>({});

  const series =
    allSeries.find(({ underlying }) => underlying.id === choice.underlyingId) ?? allSeries[0];
  const expiry = series?.expiries.find((option) => option === choice.expiry) ?? series?.expiries[0];
  const kind = series?.kinds.find((option) => option === choice.kind) ?? series?.kinds[0];
  if (!series || !expiry || !kind)
    return <MessageState icon="git-branch-outline" title={t('derivatives.empty')} />;

  const selection = { underlyingId: series.underlying.id, expiry, kind };
  const underlyingOptions = allSeries.map(({ underlying }) => ({
    label: getName(underlying),
    onSelect: () => setChoice({ ...selection, underlyingId: underlying.id }),
  }));
  return (
    <>
      <View style={[layout.gutter, layout.tight]}>
        <Card holdsRows>
          <ListRow
            leading={<Icon name="chevron-down" tone="primary" />}
            title={getName(series.underlying)}
            subtitle={t('derivatives.underlying')}
            trailing={<LivePrice listing={series.underlying} />}
            hasDivider={false}
            onPress={() => showOptions(t('derivatives.underlying'), underlyingOptions)}
          />
        </Card>
        <ChipGroup
          isScrollable
          label={t('derivatives.expiry')}
          options={series.expiries}
          selected={expiry}
          onSelect={(option) => setChoice({ ...selection, expiry: option })}
          getLabel={(option) => formatDate(option, 'date')}
        />
        <ChipGroup
          label={t('derivatives.kind')}
          options={series.kinds}
          selected={kind}
          onSelect={(option) => setChoice({ ...selection, kind: option })}
          getLabel={(option) => t(`derivatives.kinds.${option}`)}
        />
      </View>
      <SelectedChain
        key={Object.values(selection).join()}
        selection={selection}
        underlying={series.underlying}
      />
    </>
  );
}
