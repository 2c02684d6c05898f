import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findRate, listValuationIds } from '@/domain/money/exchange-rate';
import { formatMoney, formatNumber } from '@/domain/money/format';
import { sideSchema, type Side } from '@/domain/schemas/primitives';
import type { Instrument } from '@/domain/schemas/security';
import type { VirtualPortfolio } from '@/domain/schemas/virtual';
import { computeTradeCost, findTradeRefusal, findVirtualPosition } from '@/domain/virtual/ledger';
import { useIsOnline } from '@/hooks/useConnection';
import { usePositiveNumber } from '@/hooks/usePositiveNumber';
import { useLastPrice, useQuoteFeed } from '@/hooks/useQuotes';
import { useVirtualTrading } from '@/hooks/useVirtual';
import { goBack } from '@/services/navigation';
import { useQuoteStore } from '@/stores/quotes';
import { SecurityRow } from '../security/SecurityRow';
import { FormBody } from '../ui/Body';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/Chips';
import { DetailRow } from '../ui/Details';
import { Caption } from '../ui/Text';
import { NumberField } from '../ui/TextField';

interface VirtualTradeFormProps {
  instrument: Instrument;
  portfolio: VirtualPortfolio;
  initialSide: Side;
  portfolioSelector: ReactNode;
}

export function VirtualTradeForm({
  instrument,
  portfolio,
  initialSide,
  portfolioSelector,
}: VirtualTradeFormProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { listing } = instrument;
  const { baseCurrency } = portfolio;
  const [side, setSide] = useState(initialSide);
  const [quantityText, setQuantityText] = useState('');
  const { value: quantity, error: inputError } = usePositiveNumber(quantityText);
  const trading = useVirtualTrading();

  useQuoteFeed(listValuationIds([listing], baseCurrency), 'detail');
  const price = useLastPrice(listing.id);
  const rate = useQuoteStore(({ quotes }) => findRate(quotes, listing.currency, baseCurrency));
  const trade = quantity && price && rate ? { side, quantity, price, rate } : null;
  const refusal =
    price && rate ? trade && findTradeRefusal(portfolio, instrument, trade) : 'priceUnknown';

  const footer = (
    <Button
      label={t(`virtual.trade.${side}`)}
      disabled={!isOnline || !trade || refusal !== null}
      isBusy={trading.isPending}
      onPress={() =>
        quantity &&
        trading.mutate(
          { portfolioId: portfolio.id, securityId: listing.id, side, quantity },
          { onSuccess: goBack },
        )
      }
    />
  );
  return (
    <FormBody footer={footer}>
      <SecurityRow listing={listing} onPress={undefined} />
      {portfolioSelector}
      <ChipGroup
        label={t('ticket.side')}
        options={sideSchema.options}
        selected={side}
        onSelect={setSide}
        getLabel={(option) => t(`side.${option}`)}
      />
      <NumberField
        label={t('common.quantity')}
        value={quantityText}
        onChangeText={setQuantityText}
        error={inputError ?? (refusal && t(`errors.${refusal}`))}
        hint={t('virtual.held', {
          quantity: formatNumber(findVirtualPosition(portfolio, listing.id)?.quantity ?? 0),
        })}
      />
      <Card>
        <DetailRow
          label={t('virtual.availableCash')}
          value={formatMoney(portfolio.cash, baseCurrency)}
        />
        {listing.currency !== baseCurrency && (
          <DetailRow label={t('ticket.rate')} value={formatNumber(rate, { maxDigits: 4 })} />
        )}
        <DetailRow
          isTotal
          label={t('ticket.estimatedValue')}
          value={formatMoney(trade && computeTradeCost({ ...trade, side: 'buy' }), baseCurrency)}
        />
        <Caption>{t('virtual.pricingNote')}</Caption>
      </Card>
    </FormBody>
  );
}
