import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMarketStatus } from '@/domain/market/clock';
import { toDecimal } from '@/domain/money/decimal';
import { formatQuotedPrice } from '@/domain/money/format';
import { isMinorUnit } from '@/domain/money/quote-unit';
import type { Instrument } from '@/domain/schemas/security';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useQuote } from '@/hooks/useQuotes';
import { PhaseBadge } from '../markets/MarketClock';
import { ChangePill } from '../ui/Change';
import { Headline } from '../ui/Headline';
import { SecurityRow } from './SecurityRow';

export function QuoteHeader({
  instrument: { listing, calendar },
}: {
  instrument: Instrument;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPrice, formatDate } = useFormat();
  const quote = useQuote(listing.id);
  const { phase } = getMarketStatus(calendar, useNow());
  const change =
    quote?.lastPrice && quote.previousClose
      ? toDecimal(Big(quote.lastPrice).minus(quote.previousClose))
      : null;
  const { quoteUnit } = listing;
  const headline = isMinorUnit(quoteUnit)
    ? {
        label: t(`security.lastPriceIn.${quoteUnit}`),
        value: formatQuotedPrice(quote?.lastPrice, listing),
      }
    : { label: t('security.lastPrice'), value: formatPrice(quote?.lastPrice, listing) };
  return (
    <View>
      <SecurityRow
        listing={listing}
        trailing={<PhaseBadge phase={phase} />}
        onPress={undefined}
        hasDivider={false}
      />
      <Headline {...headline}>
        <ChangePill
          amount={change}
          amountText={formatQuotedPrice(change, listing, { signed: true })}
          percent={quote?.changePct}
          label={quote ? formatDate(quote.time, 'dateTime') : ''}
        />
      </Headline>
    </View>
  );
}
