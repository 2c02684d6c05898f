import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountSelector } from '@/components/portfolio/AccountSelector';
import { FormBody } from '@/components/ui/Body';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chips';
import { layout } from '@/components/ui/layout';
import { NameField } from '@/components/ui/NameDialog';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { NumberField } from '@/components/ui/TextField';
import { VirtualScreen } from '@/components/virtual/VirtualScreen';
import { MAX_VIRTUAL_START_CASH } from '@/domain/limits';
import { formatNumber } from '@/domain/money/format';
import { currencySchema, nameSchema, type Currency } from '@/domain/schemas/primitives';
import { startCashSchema } from '@/domain/schemas/virtual';
import { useIsOnline } from '@/hooks/useConnection';
import { usePositiveNumber } from '@/hooks/usePositiveNumber';
import { useAccountId } from '@/hooks/useSession';
import { useVirtualCreation } from '@/hooks/useVirtual';
import { goBack } from '@/services/navigation';

export default function CreateVirtualPortfolioScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const accountId = useAccountId();
  const creation = useVirtualCreation();
  const [nameText, setNameText] = useState('');
  const [cashText, setCashText] = useState('100,000');
  const [baseCurrency, setBaseCurrency] = useState<Currency>('ILS');
  const [copiesHoldings, setCopiesHoldings] = useState(false);

  const name = nameSchema.safeParse(nameText).data;
  const typedCash = usePositiveNumber(cashText);
  const startCash = startCashSchema.safeParse(typedCash.value).data;
  const cashError =
    typedCash.value && !startCash
      ? t('virtual.startCashRange', { max: formatNumber(MAX_VIRTUAL_START_CASH) })
      : typedCash.error;

  function createPortfolio(): void {
    if (name && startCash)
      creation.mutate(
        { name, startCash, baseCurrency, accountId: copiesHoldings ? accountId : null },
        { onSuccess: goBack },
      );
  }

  return (
    <VirtualScreen title={t('virtual.create')} showsPrices={false}>
      <FormBody
        footer={
          <Button
            label={t('virtual.submitCreation')}
            disabled={!isOnline || !name || !startCash}
            isBusy={creation.isPending}
            onPress={createPortfolio}
          />
        }
      >
        <NameField value={nameText} onChangeText={setNameText} />
        <NumberField
          label={t('virtual.startCash')}
          value={cashText}
          onChangeText={setCashText}
          error={cashError}
        />
        <View>
          <Text variant="chip" tone="muted">
            {t('virtual.baseCurrency')}
          </Text>
          <ChipGroup
            label={t('virtual.baseCurrency')}
            options={currencySchema.options}
            selected={baseCurrency}
            onSelect={setBaseCurrency}
            getLabel={(currency) => currency}
          />
        </View>
        <Card holdsRows>
          <SwitchRow
            icon="copy-outline"
            title={t('virtual.copyHoldings')}
            subtitle={t('virtual.copyHoldingsDetail')}
            isOn={copiesHoldings}
            onChange={setCopiesHoldings}
          />
        </Card>
        {copiesHoldings && (
          <View style={layout.row}>
            <AccountSelector accountId={accountId} />
          </View>
        )}
      </FormBody>
    </VirtualScreen>
  );
}
