import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { floorToStep, toDecimal, type Decimal } from '@/domain/money/decimal';
import { formatNumber, formatPercent } from '@/domain/money/format';
import { parseNumberInput } from '@/domain/money/number-input';
import { getNextTick, getPreviousTick } from '@/domain/orders/ticks';
import type { SecurityType } from '@/domain/schemas/security';
import { useFieldMessage } from '@/hooks/useFieldMessage';
import { useHolding } from '@/hooks/usePortfolio';
import type { Ticket } from '@/hooks/useTicket';
import { Chip } from '../ui/Chips';
import { layout } from '../ui/layout';
import { NumberField } from '../ui/TextField';
import { Stepper } from './Stepper';

const SELL_PERCENTAGES = [25, 50];
const QUANTITY_LABELS: Partial<Record<SecurityType, 'ticket.parValue' | 'ticket.contracts'>> = {
  bond: 'ticket.parValue',
  option: 'ticket.contracts',
  future: 'ticket.contracts',
};

function AmountField({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const message = useFieldMessage(ticket, 'amount');
  return (
    <NumberField
      label={t(ticket.instrument.listing.type === 'fund' ? 'ticket.fundAmount' : 'ticket.budget')}
      value={ticket.draft.amount}
      onChangeText={(amount) => ticket.updateDraft({ amount })}
      hint={
        ticket.terms &&
        ticket.estimate &&
        t('ticket.amountBuys', { quantity: formatNumber(ticket.terms.quantity) })
      }
      {...message}
    />
  );
}

function QuantityField({ ticket, hint }: { ticket: Ticket; hint: string | null }): ReactNode {
  const { t } = useTranslation();
  const message = useFieldMessage(ticket, 'quantity');
  const { listing, rules } = ticket.instrument;
  const label = t(QUANTITY_LABELS[listing.type] ?? 'common.quantity');
  const parsed = parseNumberInput(ticket.draft.quantity);
  const typedQuantity = parsed.ok ? parsed.value : '0';
  const stepTable = [{ fromPrice: '0', tick: rules.quantityStep }];
  const setQuantity = (quantity: string): void => ticket.updateDraft({ quantity });
  return (
    <NumberField
      label={label}
      value={ticket.draft.quantity}
      onChangeText={setQuantity}
      hint={hint}
      {...message}
      trailing={
        <Stepper
          fieldName={label}
          previous={getPreviousTick(stepTable, typedQuantity)}
          next={getNextTick(stepTable, typedQuantity)}
          onStep={setQuantity}
        />
      }
    />
  );
}

export function SizeField({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const { draft, side, original, instrument, updateDraft } = ticket;
  const availableQuantity = useHolding(instrument.listing.id)?.availableQuantity ?? '0';
  const offersSellShortcuts = side === 'sell' && !original && Big(availableQuantity).gt(0);
  const otherSizing = draft.sizeBy === 'amount' ? 'quantity' : 'amount';
  const setQuantity = (quantity: Decimal): void => updateDraft({ sizeBy: 'quantity', quantity });
  const getPortion = (percentage: number): Decimal =>
    toDecimal(
      floorToStep(Big(availableQuantity).times(percentage).div(100), instrument.rules.quantityStep),
    );

  function getHint(): string | null {
    if (original) return t('ticket.newTotal', { filled: formatNumber(original.filledQty) });
    return offersSellShortcuts
      ? t('ticket.available', { quantity: formatNumber(availableQuantity) })
      : null;
  }

  return (
    <View style={layout.tight}>
      {draft.sizeBy === 'amount' ? (
        <AmountField ticket={ticket} />
      ) : (
        <QuantityField ticket={ticket} hint={getHint()} />
      )}
      <View style={layout.wrap}>
        {offersSellShortcuts &&
          SELL_PERCENTAGES.map((percentage) => (
            <Chip
              key={percentage}
              label={formatPercent(percentage, { minDigits: 0 })}
              onPress={() => setQuantity(getPortion(percentage))}
            />
          ))}
        {offersSellShortcuts && (
          <Chip label={t('common.all')} onPress={() => setQuantity(availableQuantity)} />
        )}
        {ticket.canSizeByAmount && (
          <Chip
            label={t(`ticket.sizeBy.${otherSizing}`)}
            onPress={() => updateDraft({ sizeBy: otherSizing })}
          />
        )}
      </View>
    </View>
  );
}
