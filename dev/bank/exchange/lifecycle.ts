import Big from 'big.js';
import { fromZonedTime } from 'date-fns-tz';
import { groupBy } from 'es-toolkit';
import { toInstant } from '@/domain/market/clock';
import { floorToStep, getMinimum, roundMoney, toDecimal } from '@/domain/money/decimal';
import { isActiveStatus } from '@/domain/orders/status';
import type { OrderSnapshot } from '@/domain/schemas/order';
import type { Account } from '../accounts/account';
import type { Bank } from '../bank';
import {
  findLatestSession,
  findNextCutOff,
  findNextSession,
  TIME_ZONES,
} from '../market/calendars';
import { getTradingRules } from '../market/rules';
import { fillOrder } from './fills';
import { matchOrders } from './matching';
import { getRemainingQuantity, type OrderRecord } from './order-store';
import { getAvailableQuantity } from './reservations';

function getExpiryTime(
  { market }: Bank,
  { snapshot, security: { listing, contract } }: OrderRecord,
): number {
  if (listing.type === 'fund') return Infinity;
  const schedule = market.getSchedule(listing);
  const termsTime =
    snapshot.timeline.findLast(({ event }) => event === 'modified')?.time ?? snapshot.createdAt;
  const lastSession = snapshot.validUntil
    ? findLatestSession(
        schedule,
        fromZonedTime(`${snapshot.validUntil}T12:00`, TIME_ZONES[listing.exchange]).getTime(),
      )
    : findNextSession(schedule, Date.parse(termsTime));
  return Math.min(lastSession.closeMs, contract ? Date.parse(contract.expiresAt) : Infinity);
}

function buildOpenNote(
  bank: Bank,
  { snapshot, security: { listing } }: OrderRecord,
): OrderSnapshot['note'] {
  if (snapshot.type === 'stopLoss') return { code: 'awaitingTrigger', until: null };
  if (listing.type !== 'fund') return null;
  return {
    code: 'awaitingFundPrice',
    until: toInstant(findNextCutOff(bank.market.getSchedule(listing), bank.now())),
  };
}

/** Deals a fund order at the day's price. An order by amount gets its final quantity here. */
export function priceFundOrder(bank: Bank, record: OrderRecord): void {
  const { snapshot, security, account } = record;
  const price = bank.market.getPrice(security, bank.now());
  if (snapshot.amount) {
    const units = floorToStep(
      Big(snapshot.amount).div(price),
      getTradingRules(security.listing).quantityStep,
    );
    const quantity =
      snapshot.side === 'buy'
        ? units
        : getMinimum(units, getAvailableQuantity(bank, account, snapshot.securityId, record));
    if (quantity.lte(0)) return bank.orders.updateOrder(record, { status: 'expired' }, bank.now());
    record.snapshot = { ...snapshot, quantity: toDecimal(quantity) };
  }
  fillOrder(bank, record, getRemainingQuantity(record), price, bank.now());
}

function applyPendingRequest(bank: Bank, record: OrderRecord): void {
  const { snapshot, requestedChanges, filled } = record;
  const { orders } = bank;
  if (snapshot.pendingRequest === 'cancel')
    return orders.updateOrder(record, { status: 'cancelled' }, bank.now());
  if (snapshot.pendingRequest !== 'modify' || !requestedChanges) return;

  // Fills can overtake a reduction; the order then ends at what was filled.
  if (filled.quantity.gte(requestedChanges.quantity)) {
    return orders.updateOrder(
      record,
      { quantity: toDecimal(filled.quantity), status: 'filled' },
      bank.now(),
    );
  }
  Object.assign(record, {
    sequence: orders.takeSequence(),
    sliceRemaining: null,
    requestedChanges: null,
  });
  orders.updateOrder(
    record,
    { ...requestedChanges, amount: null, pendingRequest: null },
    bank.now(),
    'modified',
  );
}

/** Acknowledges, expires or prices the order. Returns whether it can match now. */
function advanceOrder(bank: Bank, record: OrderRecord): boolean {
  const nowMs = bank.now();
  const { listing } = record.security;
  const session = findNextSession(bank.market.getSchedule(listing), nowMs);
  if (record.snapshot.status === 'pending') {
    if (nowMs >= session.preOpenMs)
      bank.orders.updateOrder(record, { status: 'open', note: buildOpenNote(bank, record) }, nowMs);
    return false;
  }
  const { note } = record.snapshot;
  if (nowMs >= getExpiryTime(bank, record))
    bank.orders.updateOrder(record, { status: 'expired' }, nowMs);
  else if (note?.code === 'awaitingFundPrice' && note.until && toInstant(nowMs) >= note.until)
    priceFundOrder(bank, record);
  return (
    isActiveStatus(record.snapshot.status) &&
    nowMs >= session.openMs &&
    listing.type !== 'fund' &&
    !bank.pausedSecurityIds.has(listing.id)
  );
}

/** Runs one exchange cycle. Requests are confirmed after matching, so fills can race them. */
export function stepExchange(bank: Bank): void {
  const matchable = [...bank.orders.activeRecords].filter((record) => advanceOrder(bank, record));
  for (const [securityId, records] of Object.entries(
    groupBy(matchable, ({ snapshot }) => snapshot.securityId),
  )) {
    matchOrders(bank, bank.market.getSecurity(securityId), records);
  }
  for (const record of [...bank.orders.activeRecords]) applyPendingRequest(bank, record);
}

/** Closes the account's expired derivative positions for cash, at their settlement value. */
export function settleExpiredContracts(bank: Bank, account: Account): void {
  for (const security of bank.market
    .findSecurities([...account.positions.keys()])
    .filter(({ contract }) => contract)) {
    const held = Big(account.getBasis(security.listing.id).quantity);
    const [action] = bank.market.listCorporateActions(security, bank.now());
    if (held.eq(0) || action?.kind !== 'expiry') continue;
    const trade = {
      side: held.gt(0) ? 'sell' : 'buy',
      quantity: toDecimal(held.abs()),
      price: action.settlementPrice,
      rate: '1',
    } as const;
    const execution = {
      ...trade,
      id: action.id,
      orderNumber: '',
      security: security.listing,
      fee: '0',
      time: toInstant(bank.now()),
    };
    account.recordTrade(execution, roundMoney(held.abs().times(trade.price)), '0');
  }
}
