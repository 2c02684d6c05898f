import type { BankReply } from '@/domain/contracts/bank-operations';
import { toInstant } from '@/domain/market/clock';
import { findChangeRefusal } from '@/domain/orders/status';
import { buildOrder } from '@/domain/orders/report';
import { validateOrder } from '@/domain/orders/validate';
import type { OrderChanges, OrderSnapshot, OrderTerms, RejectReason } from '@/domain/schemas/order';
import type { SecurityType } from '@/domain/schemas/security';
import type { Account } from '../accounts/account';
import type { Bank } from '../bank';
import type { SimulatedSecurity } from '../catalogue/security';
import { findNextSession } from '../market/calendars';
import { buildTradingInstrument } from '../market/instrument';
import { toReport, type OrderRecord } from './order-store';
import { buildOrderQuote } from './reservations';

/** The furthest that a limit may be from the last price, as a fraction of it. */
const PRICE_BANDS: Partial<Record<SecurityType, number>> = { stock: 0.35, etf: 0.35, bond: 0.06 };

/** The bank checks again, because two orders can each pass the app's check and together overspend. */
function findRejectReason(
  bank: Bank,
  account: Account,
  terms: OrderTerms,
  original?: OrderRecord,
): RejectReason | null {
  const nowMs = bank.now();
  const instrument = buildTradingInstrument(
    bank.market,
    bank.market.getSecurity(terms.securityId),
    nowMs,
  );
  const quote = buildOrderQuote(bank, account, terms, bank.getCustomerTime(account), original);
  const [issue] = validateOrder(
    terms,
    {
      instrument,
      lastPrice: quote.lastPrice,
      nowMs,
      original: original && buildOrder(toReport(original)),
    },
    quote,
  );
  if (issue)
    return issue.code === 'insufficientFunds' || issue.code === 'insufficientUnits'
      ? issue.code
      : 'invalidTerms';

  const band = PRICE_BANDS[instrument.listing.type];
  const distance = terms.limitPrice
    ? Math.abs(Number(terms.limitPrice) / Number(quote.lastPrice) - 1)
    : 0;
  return band && distance > band ? 'priceOutOfRange' : null;
}

function buildPendingNote(bank: Bank, { listing }: SimulatedSecurity): OrderSnapshot['note'] {
  const { preOpenMs } = findNextSession(bank.market.getSchedule(listing), bank.now());
  return preOpenMs > bank.now() ? { code: 'outsideHours', until: toInstant(preOpenMs) } : null;
}

export function acceptOrder(
  bank: Bank,
  account: Account,
  terms: OrderTerms,
  clientOrderKey: string | null,
): OrderRecord {
  const security = bank.market.getSecurity(terms.securityId);
  const rejectReason = findRejectReason(bank, account, terms);
  const referencePrice = bank.market.getPrice(security, bank.getCustomerTime(account));
  const note = buildPendingNote(bank, security);
  const record = bank.orders.addOrder(
    { account, security, terms, referencePrice, clientOrderKey, note },
    bank.now(),
  );
  if (rejectReason)
    bank.orders.updateOrder(record, { status: 'rejected', rejectReason }, bank.now());
  return record;
}

export function requestCancel(bank: Bank, record: OrderRecord): BankReply<'cancelOrder'> {
  const refusal = findChangeRefusal(record.snapshot, 'cancel');
  if (!refusal)
    bank.orders.updateOrder(record, { pendingRequest: 'cancel' }, bank.now(), 'cancelRequested');
  return { refusal, report: toReport(record) };
}

export function requestModify(
  bank: Bank,
  record: OrderRecord,
  changes: OrderChanges,
): BankReply<'modifyOrder'> {
  const terms = { ...record.snapshot, ...changes, amount: null };
  const refusal =
    findChangeRefusal(record.snapshot, 'modify') ??
    (findRejectReason(bank, record.account, terms, record) && 'refusedByBank');
  if (!refusal) {
    record.requestedChanges = changes;
    bank.orders.updateOrder(record, { pendingRequest: 'modify' }, bank.now());
  }
  return { refusal, report: toReport(record) };
}
