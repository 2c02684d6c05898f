import Big from 'big.js';
import { MAX_VALIDITY_DAYS } from '../limits';
import { addCalendarDays, toLocalDate } from '../market/clock';
import { getMaximum, toDecimal, ZERO, type Decimal } from '../money/decimal';
import type { Order, OrderIssue, OrderQuote, OrderTerms } from '../schemas/order';
import type { OrderType } from '../schemas/primitives';
import type { Instrument } from '../schemas/security';
import { estimateOrder, getEstimatePrice } from './estimate';
import { hasTriggered } from './status';
import { getNextTick, getPreviousTick, isOnTick } from './ticks';

export interface OrderContext {
  instrument: Instrument;
  lastPrice: Decimal | null;
  nowMs: number;
  /** The order being modified; absent for a new order. */
  original?: Order;
}

export type TypeField = 'limitPrice' | 'triggerPrice' | 'visibleQty';

/** The fields that each order type takes. An absent field must be null. */
export const ORDER_TYPE_FIELDS: Record<
  OrderType,
  Partial<Record<TypeField, 'required' | 'optional'>>
> = {
  market: {},
  limit: { limitPrice: 'required' },
  stopLoss: { triggerPrice: 'required', limitPrice: 'optional' },
  iceberg: { limitPrice: 'required', visibleQty: 'required' },
};

/** A fund order's estimated quantity may be this far from amount ÷ last price. */
const AMOUNT_TOLERANCE = '0.05';

function createIssue(
  field: OrderIssue['field'],
  code: OrderIssue['code'],
  ...values: string[]
): OrderIssue {
  return { field, code, values };
}

export function getValidityRange(
  { calendar, contract }: Instrument,
  nowMs: number,
): { earliest: string; latest: string } {
  const earliest = toLocalDate(nowMs, calendar.timeZone);
  const limit = addCalendarDays(earliest, MAX_VALIDITY_DAYS);
  return { earliest, latest: contract && contract.expiry < limit ? contract.expiry : limit };
}

function checkQuantity(
  { quantity }: OrderTerms,
  { instrument, original }: OrderContext,
): OrderIssue | null {
  const filledQty = original?.filledQty ?? '0';
  const { quantityStep } = instrument.rules;
  if (Big(quantity).lte(0)) return createIssue('quantity', 'notPositive');
  if (!Big(quantity).mod(quantityStep).eq(0))
    return createIssue('quantity', 'quantityStep', quantityStep);
  return Big(quantity).lte(filledQty) ? createIssue('quantity', 'notAboveFilled', filledQty) : null;
}

function checkAmount(
  { amount, quantity }: OrderTerms,
  { instrument, lastPrice }: OrderContext,
): OrderIssue | null {
  if (amount === null || lastPrice === null) return null;
  if (instrument.listing.type !== 'fund') return createIssue('quantity', 'notApplicable');
  const difference = Big(quantity).times(lastPrice).minus(amount).abs();
  return difference.gt(Big(amount).times(AMOUNT_TOLERANCE))
    ? createIssue('quantity', 'amountMismatch')
    : null;
}

function checkPresence(terms: OrderTerms, field: TypeField): OrderIssue | null {
  const usage = ORDER_TYPE_FIELDS[terms.type][field];
  if (terms[field] === null) return usage === 'required' ? createIssue(field, 'required') : null;
  return usage ? null : createIssue(field, 'notApplicable');
}

function checkPrice(
  terms: OrderTerms,
  field: 'limitPrice' | 'triggerPrice',
  { instrument }: OrderContext,
): OrderIssue | null {
  const price = terms[field];
  const { tickTable } = instrument.rules;
  if (price === null) return null;
  if (Big(price).lte(0)) return createIssue(field, 'notPositive');
  if (isOnTick(tickTable, price)) return null;
  const nearestPrices = [getPreviousTick(tickTable, price), getNextTick(tickTable, price)];
  return createIssue(field, 'offTick', ...nearestPrices.filter((nearest) => nearest !== null));
}

function checkTrigger(
  { side, triggerPrice }: OrderTerms,
  { lastPrice, original }: OrderContext,
): OrderIssue | null {
  if (triggerPrice === null || lastPrice === null || (original && hasTriggered(original)))
    return null;
  if (side === 'sell' && Big(triggerPrice).gte(lastPrice))
    return createIssue('triggerPrice', 'triggerNotBelowLast', lastPrice);
  if (side === 'buy' && Big(triggerPrice).lte(lastPrice))
    return createIssue('triggerPrice', 'triggerNotAboveLast', lastPrice);
  return null;
}

function checkVisibleQuantity(
  { visibleQty, quantity }: OrderTerms,
  { instrument }: OrderContext,
): OrderIssue | null {
  if (visibleQty === null) return null;
  const { quantityStep } = instrument.rules;
  const visible = Big(visibleQty);
  if (visible.lt(1) || visible.gte(quantity)) return createIssue('visibleQty', 'visibleOutOfRange');
  return visible.mod(quantityStep).eq(0)
    ? null
    : createIssue('visibleQty', 'quantityStep', quantityStep);
}

function checkValidity(
  { validity, validUntil }: OrderTerms,
  { instrument, nowMs }: OrderContext,
): OrderIssue | null {
  if (validity === 'day')
    return validUntil === null ? null : createIssue('validUntil', 'notApplicable');
  if (instrument.listing.type === 'fund') return createIssue('validUntil', 'notApplicable');
  if (validUntil === null) return createIssue('validUntil', 'required');
  const { earliest, latest } = getValidityRange(instrument, nowMs);
  if (validUntil < earliest) return createIssue('validUntil', 'dateInPast');
  return validUntil > latest ? createIssue('validUntil', 'dateTooLate', latest) : null;
}

/** Checks what the instrument's rules decide. Returns at most one issue per field. */
export function validateTerms(terms: OrderTerms, context: OrderContext): OrderIssue[] {
  const { orderTypes } = context.instrument.rules;
  if (orderTypes.length === 0) return [createIssue('order', 'notTradable')];
  if (!orderTypes.includes(terms.type)) return [createIssue('order', 'typeNotAllowed')];
  return [
    checkQuantity(terms, context) ?? checkAmount(terms, context),
    checkPresence(terms, 'limitPrice') ?? checkPrice(terms, 'limitPrice', context),
    checkPresence(terms, 'triggerPrice') ??
      checkPrice(terms, 'triggerPrice', context) ??
      checkTrigger(terms, context),
    checkPresence(terms, 'visibleQty') ?? checkVisibleQuantity(terms, context),
    checkValidity(terms, context),
    context.lastPrice === null ? createIssue('order', 'priceUnknown') : null,
  ].filter((issue) => issue !== null);
}

function checkUnits(
  terms: OrderTerms,
  { instrument, original }: OrderContext,
  quote: OrderQuote,
): OrderIssue | null {
  const { type } = instrument.listing;
  const { permissions } = quote.account;
  if (type === 'future')
    return permissions.includes('futures') ? null : createIssue('order', 'permissionMissing');

  const available = getMaximum(quote.availableQuantity, ZERO);
  if (
    terms.side === 'buy' ||
    Big(terms.quantity)
      .minus(original?.filledQty ?? 0)
      .lte(available)
  )
    return null;
  if (type === 'option' && permissions.includes('writeOptions')) return null;
  if (type === 'option' && available.eq(0)) return createIssue('order', 'permissionMissing');
  return createIssue('quantity', 'insufficientUnits', toDecimal(available));
}

function checkMinimum(
  terms: OrderTerms,
  { instrument }: OrderContext,
  quote: OrderQuote,
): OrderIssue | null {
  const { minOrderValue } = instrument.rules;
  const price = getEstimatePrice(terms, quote.lastPrice);
  const closesPosition = terms.side === 'sell' && Big(terms.quantity).eq(quote.availableQuantity);
  if (price === null || closesPosition) return null;
  const value = Big(terms.amount ?? Big(terms.quantity).times(price));
  return value.lt(minOrderValue) ? createIssue('quantity', 'belowMinimum', minOrderValue) : null;
}

function checkFunds(
  terms: OrderTerms,
  { instrument, original }: OrderContext,
  quote: OrderQuote,
): OrderIssue | null {
  const estimate = estimateOrder(terms, instrument.listing.type, quote, original?.filledQty);
  if (!estimate) return createIssue('order', 'rateUnknown');
  return estimate.shortfall ? createIssue('order', 'insufficientFunds', estimate.shortfall) : null;
}

/** The one validator for the ticket and the server: the terms first, then the account. */
export function validateOrder(
  terms: OrderTerms,
  context: OrderContext,
  quote: OrderQuote,
): OrderIssue[] {
  const termIssues = validateTerms(terms, context);
  if (termIssues.length > 0) return termIssues;
  const issue =
    checkUnits(terms, context, quote) ??
    checkMinimum(terms, context, quote) ??
    checkFunds(terms, context, quote);
  return issue ? [issue] : [];
}
