import Big from 'big.js';
import {
  getMaximum,
  roundMoney,
  sumDecimals,
  toDecimal,
  ZERO,
  type Decimal,
} from '@/domain/money/decimal';
import { getEstimatePrice } from '@/domain/orders/estimate';
import { applyTrade } from '@/domain/portfolio/position';
import type { Account as AccountSummary } from '@/domain/schemas/account';
import type { OrderQuote, OrderTerms, TaxEstimate } from '@/domain/schemas/order';
import type { Side } from '@/domain/schemas/primitives';
import type { Account } from '../accounts/account';
import { computeFee } from '../accounts/fees';
import type { Bank } from '../bank';
import type { SimulatedSecurity } from '../catalogue/security';
import { hasPrice } from '../market/quotes';
import { getRemainingQuantity, type OrderRecord } from './order-store';

const MARGIN_RATE = '0.12';

function listActiveOrders(
  { orders }: Bank,
  account: Account,
  excluded?: OrderRecord,
): OrderRecord[] {
  return [...orders.activeRecords].filter(
    (record) => record.account === account && record !== excluded,
  );
}

function sumOpenQuantities(records: readonly OrderRecord[], securityId: string): Record<Side, Big> {
  const sumSide = (side: Side): Big =>
    Big(
      sumDecimals(
        records
          .filter(({ snapshot }) => snapshot.securityId === securityId && snapshot.side === side)
          .map(getRemainingQuantity),
      ),
    );
  return { buy: sumSide('buy'), sell: sumSide('sell') };
}

export function getAvailableQuantity(
  bank: Bank,
  account: Account,
  securityId: string,
  excluded?: OrderRecord,
): Decimal {
  const { sell } = sumOpenQuantities(listActiveOrders(bank, account, excluded), securityId);
  return toDecimal(Big(account.getBasis(securityId).quantity).minus(sell));
}

/** Collateral for the largest exposure that the position and its open orders can reach. */
function computeMargin(
  bank: Bank,
  account: Account,
  { listing, contract }: SimulatedSecurity,
  open: Record<Side, Big>,
): Big {
  if (!contract) return ZERO;
  const { market } = bank;
  const held = Big(account.getBasis(listing.id).quantity);
  const longExposure = contract.kind === 'future' ? held.plus(open.buy) : ZERO;
  const contractCount = getMaximum(open.sell.minus(held), longExposure);
  const underlying = market.getSecurity(contract.underlying.id);
  const spot = market.getPrice(
    underlying,
    market.getPreviousCloseTime(underlying.listing, bank.getCustomerTime(account)),
  );
  return Big(roundMoney(contractCount.times(spot).times(contract.multiplier).times(MARGIN_RATE)));
}

function computeReservation(bank: Bank, record: OrderRecord): Decimal {
  const { snapshot, security, filled, account, referencePrice } = record;
  const isFuture = security.listing.type === 'future';
  if (snapshot.side === 'sell' && !isFuture) return '0';
  const price = getEstimatePrice(snapshot, null) ?? referencePrice;
  const value = roundMoney(snapshot.amount ?? getRemainingQuantity(record).times(price));
  const unpaidFee = Big(computeFee(security, snapshot.quantity, filled.value.plus(value))).minus(
    snapshot.fee,
  );
  const rate = bank.market.getRate(security.listing.currency, bank.getCustomerTime(account));
  return roundMoney(unpaidFee.plus(isFuture ? 0 : value).times(rate));
}

export function summariseAccount(
  bank: Bank,
  account: Account,
  excluded?: OrderRecord,
): AccountSummary {
  const records = listActiveOrders(bank, account, excluded);
  const securityIds = new Set([
    ...account.positions.keys(),
    ...records.map(({ snapshot }) => snapshot.securityId),
  ]);
  const margins = bank.market
    .findSecurities([...securityIds])
    .filter(({ contract }) => contract)
    .map((security) =>
      computeMargin(bank, account, security, sumOpenQuantities(records, security.listing.id)),
    );
  const reserved = sumDecimals([
    ...margins,
    ...records.map((record) => computeReservation(bank, record)),
  ]);
  const { id, number, cash, permissions } = account;
  return {
    id,
    number,
    currency: 'ILS',
    cash: toDecimal(cash),
    buyingPower: toDecimal(cash.minus(reserved)),
    permissions,
  };
}

function estimateTax(
  bank: Bank,
  account: Account,
  securityId: string,
  sale: Record<'quantity' | 'price' | 'rate' | 'proceeds', Decimal>,
): TaxEstimate | null {
  const basis = account.getBasis(securityId);
  if (Big(sale.quantity).gt(basis.quantity)) return null;
  const gain = roundMoney(applyTrade(basis, { ...sale, side: 'sell' }).realisedPnl);
  const tax = account.computeTax(gain, bank.now());
  return { gain, tax, netProceeds: toDecimal(Big(sale.proceeds).minus(tax)) };
}

/** Prices `terms` at `timeMs`. `original` is the order that the terms would replace. */
export function buildOrderQuote(
  bank: Bank,
  account: Account,
  terms: OrderTerms,
  timeMs: number,
  original?: OrderRecord,
): OrderQuote {
  const { securityId, side } = terms;
  const security = bank.market.getSecurity(securityId);
  const lastPrice = hasPrice(security) ? bank.market.getPrice(security, timeMs) : null;
  const rate = bank.market.getRate(security.listing.currency, timeMs);
  const price = getEstimatePrice(terms, lastPrice) ?? '0';
  const quantity = toDecimal(
    getMaximum(Big(terms.quantity).minus(original?.filled.quantity ?? 0), ZERO),
  );
  const value = Big(terms.amount ?? Big(quantity).times(price));
  const fee = Big(
    computeFee(security, terms.quantity, value.plus(original?.filled.value ?? 0)),
  ).minus(original?.snapshot.fee ?? 0);

  const open = sumOpenQuantities(listActiveOrders(bank, account, original), securityId);
  const marginWithOrder = computeMargin(bank, account, security, {
    ...open,
    [side]: open[side].plus(quantity),
  });
  const proceeds = roundMoney(Big(roundMoney(value)).minus(fee).times(rate));
  const isTaxableSale = side === 'sell' && security.listing.type !== 'future';
  return {
    account: summariseAccount(bank, account, original),
    availableQuantity: getAvailableQuantity(bank, account, securityId, original),
    lastPrice,
    rate,
    fee: toDecimal(fee),
    margin: toDecimal(marginWithOrder.minus(computeMargin(bank, account, security, open))),
    taxEstimate: isTaxableSale
      ? estimateTax(bank, account, securityId, { quantity, price, rate, proceeds })
      : null,
  };
}
