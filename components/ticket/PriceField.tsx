import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Decimal } from '@/domain/money/decimal';
import { formatMoney, formatQuotedPrice } from '@/domain/money/format';
import { parseNumberInput } from '@/domain/money/number-input';
import { isMinorUnit, toQuotedPrice, toStoredPrice } from '@/domain/money/quote-unit';
import { getNextTick, getPreviousTick, isOnTick } from '@/domain/orders/ticks';
import { ORDER_TYPE_FIELDS } from '@/domain/orders/validate';
import { suggestUnitCorrection, type PriceField as PriceFieldName } from '@/domain/orders/warnings';
import { useFieldMessage } from '@/hooks/useFieldMessage';
import { useFormat } from '@/hooks/useFormat';
import { useQuote } from '@/hooks/useQuotes';
import type { Ticket } from '@/hooks/useTicket';
import { Chip } from '../ui/Chips';
import { layout } from '../ui/layout';
import { NumberField } from '../ui/TextField';
import { Stepper } from './Stepper';

interface PriceShortcut {
  labelKey: 'orderWarning.wrongUnit' | 'ticket.usePrice' | 'ticket.useBid' | 'ticket.useAsk';
  price: Decimal | null | undefined;
}

export function PriceField({
  ticket,
  field,
}: {
  ticket: Ticket;
  field: PriceFieldName;
}): ReactNode {
  const { t } = useTranslation();
  const { describeUnit } = useFormat();
  const { listing, rules } = ticket.instrument;
  const quote = useQuote(listing.id);
  const message = useFieldMessage(ticket, field);

  const parsed = parseNumberInput(ticket.draft[field]);
  const typedPrice = parsed.ok ? toStoredPrice(parsed.value, listing.quoteUnit) : null;
  const startPrice = typedPrice ?? quote?.lastPrice ?? null;
  const previous = startPrice && getPreviousTick(rules.tickTable, startPrice);
  const next = startPrice && getNextTick(rules.tickTable, startPrice);
  const setPrice = (price: Decimal): void =>
    ticket.updateDraft({ [field]: toQuotedPrice(price, listing.quoteUnit) });

  function listShortcuts(): PriceShortcut[] {
    const correction =
      typedPrice && quote?.lastPrice && suggestUnitCorrection(typedPrice, quote.lastPrice);
    if (correction) return [{ labelKey: 'orderWarning.wrongUnit', price: correction }];
    if (typedPrice && !isOnTick(rules.tickTable, typedPrice))
      return [previous, next].map((price) => ({ labelKey: 'ticket.usePrice', price }));
    return field === 'limitPrice'
      ? [
          { labelKey: 'ticket.useBid', price: quote?.bid },
          { labelKey: 'ticket.useAsk', price: quote?.ask },
        ]
      : [];
  }

  function getHint(): string | null {
    if (typedPrice)
      return isMinorUnit(listing.quoteUnit)
        ? t('ticket.priceEcho', {
            price: formatMoney(typedPrice, listing.currency, { maxDigits: 8 }),
          })
        : null;
    return ORDER_TYPE_FIELDS[ticket.draft.type][field] === 'optional'
      ? t('ticket.optionalLimit')
      : null;
  }

  return (
    <View style={layout.tight}>
      <NumberField
        label={`${t(`ticket.${field}`)} (${describeUnit(listing)})`}
        value={ticket.draft[field]}
        onChangeText={(text) => ticket.updateDraft({ [field]: text })}
        hint={getHint()}
        {...message}
        trailing={
          <Stepper
            fieldName={t(`ticket.${field}`)}
            previous={previous}
            next={next}
            onStep={setPrice}
          />
        }
      />
      <View style={layout.wrap}>
        {listShortcuts().map(({ labelKey, price }, index) =>
          price ? (
            <Chip
              key={index}
              label={t(labelKey, { price: formatQuotedPrice(price, listing) })}
              onPress={() => setPrice(price)}
            />
          ) : null,
        )}
      </View>
    </View>
  );
}
