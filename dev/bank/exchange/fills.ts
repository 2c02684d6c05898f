import Big from 'big.js';
import { toInstant } from '@/domain/market/clock';
import { roundMoney, toDecimal, type Decimal, type DecimalSource } from '@/domain/money/decimal';
import { isActiveStatus } from '@/domain/orders/status';
import type { Side } from '@/domain/schemas/primitives';
import type { Account } from '../accounts/account';
import { computeFee } from '../accounts/fees';
import type { Bank } from '../bank';
import { getRemainingQuantity, type OrderRecord } from './order-store';

function subtractRounded(total: Big, previousTotal: Big): Big {
  return Big(roundMoney(total)).minus(roundMoney(previousTotal));
}

/** Executes part of an order: charges the fee, books the trade, and reports the fill. */
export function fillOrder(
  bank: Bank,
  record: OrderRecord,
  fillQuantity: DecimalSource,
  price: Decimal,
  timeMs: number,
): void {
  const { snapshot, security, account, filled: previous } = record;
  const quantity = toDecimal(fillQuantity);
  if (getRemainingQuantity(record).lt(quantity))
    throw new RangeError(`quantity ${quantity} exceeds the unfilled quantity`);

  const rate = bank.market.getRate(security.listing.currency, timeMs);
  const value = Big(quantity).times(price);
  const totalFee = computeFee(
    security,
    previous.quantity.plus(quantity),
    previous.value.plus(value),
  );
  const fee = Big(totalFee).minus(snapshot.fee);
  record.filled = {
    quantity: previous.quantity.plus(quantity),
    value: previous.value.plus(value),
    valueIls: previous.valueIls.plus(value.times(rate)),
    feeIls: previous.feeIls.plus(fee.times(rate)),
  };

  const fill = {
    id: `${snapshot.id}-${record.fills.length + 1}`,
    price,
    quantity,
    time: toInstant(timeMs),
  };
  account.recordTrade(
    {
      ...fill,
      orderNumber: snapshot.orderNumber,
      security: security.listing,
      side: snapshot.side,
      fee: toDecimal(fee),
      rate,
    },
    toDecimal(subtractRounded(record.filled.valueIls, previous.valueIls)),
    toDecimal(subtractRounded(record.filled.feeIls, previous.feeIls)),
  );

  record.fills = [
    ...record.fills,
    { ...fill, orderId: snapshot.id, version: snapshot.version + 1 },
  ];
  const partialStatus = isActiveStatus(snapshot.status) ? 'partiallyFilled' : snapshot.status;
  bank.orders.updateOrder(
    record,
    {
      fee: totalFee,
      note: null,
      status: getRemainingQuantity(record).eq(0) ? 'filled' : partialStatus,
    },
    timeMs,
  );
}

/** Books a completed order from another channel, at the market price of `timeMs` by default. */
export function recordPastOrder(
  bank: Bank,
  account: Account,
  trade: { securityId: string; side: Side; quantity: Decimal; price?: Decimal },
  timeMs: number,
): void {
  const { securityId, side, quantity } = trade;
  const security = bank.market.getSecurity(securityId);
  const price = trade.price ?? bank.market.getPrice(security, timeMs);
  const terms = {
    accountId: account.id,
    securityId,
    side,
    quantity,
    type: 'market',
    validity: 'day',
    amount: null,
    limitPrice: null,
    triggerPrice: null,
    visibleQty: null,
    validUntil: null,
  } as const;
  const record = bank.orders.addOrder(
    { account, security, terms, referencePrice: price, clientOrderKey: null, note: null },
    timeMs,
  );
  fillOrder(bank, record, quantity, price, timeMs);
}
