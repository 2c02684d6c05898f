import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AttributionReport } from '@/components/insights/AttributionReport';
import { ChipGroup } from '@/components/ui/Chips';
import { layout } from '@/components/ui/layout';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { CHANGE_KINDS, type ChangeKind } from '@/domain/portfolio/attribution';
import { usePortfolio } from '@/hooks/usePortfolio';

export default function ValueChangeScreen(): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<ChangeKind>('daily');
  const portfolio = usePortfolio();
  return (
    <Screen showsPrices title={t('attribution.title')}>
      <View style={layout.gutter}>
        <ChipGroup
          label={t('common.period')}
          options={CHANGE_KINDS}
          selected={kind}
          onSelect={setKind}
          getLabel={(option) => t(`attribution.kinds.${option}`)}
        />
      </View>
      <ResourceView resource={portfolio}>
        {({ holdings }) => <AttributionReport holdings={holdings} kind={kind} />}
      </ResourceView>
    </Screen>
  );
}
