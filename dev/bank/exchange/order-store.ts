import Big from 'big.js';
import { AppError } from '@/domain/contracts/errors';
import { toInstant } from '@/domain/market/clock';
import { ZERO, type Decimal } from '@/domain/money/decimal';
import { isActiveStatus, isValidTransition } from '@/domain/orders/status';
import type {
  Fill,
  OrderChanges,
  OrderReport,
  OrderSnapshot,
  OrderTerms,
  TimelineEvent,
} from '@/domain/schemas/order';
import type { Account } from '../accounts/account';
import type { SimulatedSecurity } from '../catalogue/security';

const FIRST_ORDER_NUMBER = 4_100_001;

export interface OrderRecord {
  snapshot: OrderSnapshot;
  fills: Fill[];
  account: Account;
  security: SimulatedSecurity;
  /** Unrounded running totals, so that many small fills round like one large fill. */
  filled: { quantity: Big; value: Big; valueIls: Big; feeIls: Big };
  /** The last price that the customer saw, which sizes a market order's reservation. */
  referencePrice: Decimal;
  /** Time priority: lower goes first. */
  sequence: number;
  /** Units left in an iceberg's visible slice; null until the slice is first used. */
  sliceRemaining: Big | null;
  requestedChanges: OrderChanges | null;
}

type NewOrder = Pick<OrderRecord, 'account' | 'security' | 'referencePrice'> &
  Pick<OrderSnapshot, 'clientOrderKey' | 'note'> & { terms: OrderTerms };

export function toReport({ account, snapshot, fills }: OrderRecord): OrderReport {
  return { customerId: account.owner.customerId, order: snapshot, fills };
}

export function getRemainingQuantity({ snapshot, filled }: OrderRecord): Big {
  return Big(snapshot.quantity).minus(filled.quantity);
}

/** Holds every order, versions each change, and keeps the change log. */
export class OrderStore {
  readonly records = new Map<string, OrderRecord>();
  readonly activeRecords = new Set<OrderRecord>();
  readonly changeLog: OrderRecord[] = [];
  private lastSequence = 0;

  constructor(
    private readonly idPrefix: string,
    private readonly onChange: (report: OrderReport) => void,
  ) {}

  takeSequence(): number {
    this.lastSequence += 1;
    return this.lastSequence;
  }

  getRecord({ customerId, orderId }: { customerId: string; orderId: string }): OrderRecord {
    const record = this.records.get(orderId);
    if (record?.account.owner.customerId !== customerId)
      throw new AppError('notFound', `Unknown orderId ${orderId}`);
    return record;
  }

  getRecordByNumber(orderNumber: string): OrderRecord {
    const record = this.records.get(`${this.idPrefix}-${orderNumber}`);
    if (!record) throw new AppError('notFound', `Unknown orderNumber ${orderNumber}`);
    return record;
  }

  addOrder({ terms, clientOrderKey, note, ...fields }: NewOrder, timeMs: number): OrderRecord {
    const orderNumber = String(FIRST_ORDER_NUMBER + this.records.size);
    const time = toInstant(timeMs);
    const snapshot: OrderSnapshot = {
      ...terms,
      id: `${this.idPrefix}-${orderNumber}`,
      orderNumber,
      clientOrderKey,
      version: 1,
      security: fields.security.listing,
      status: 'pending',
      fee: '0',
      rejectReason: null,
      note,
      pendingRequest: null,
      timeline: [{ event: 'pending', time }],
      createdAt: time,
      updatedAt: time,
    };
    const filled = { quantity: ZERO, value: ZERO, valueIls: ZERO, feeIls: ZERO };
    const record = {
      ...fields,
      snapshot,
      fills: [],
      filled,
      sequence: this.takeSequence(),
      sliceRemaining: null,
      requestedChanges: null,
    };
    this.records.set(snapshot.id, record);
    this.activeRecords.add(record);
    this.changeLog.push(record);
    // The reply to placeOrder carries the first version; other channels' orders need an event.
    if (!clientOrderKey) this.onChange(toReport(record));
    return record;
  }

  updateOrder(
    record: OrderRecord,
    changes: Partial<OrderSnapshot>,
    timeMs: number,
    event?: TimelineEvent,
  ): void {
    const previous = record.snapshot;
    const status = changes.status ?? previous.status;
    if (!isValidTransition(previous.status, status))
      throw new Error(`Invalid transition from ${previous.status} to ${status}`);

    const time = toInstant(timeMs);
    const timelineEvent = status === previous.status ? event : status;
    record.snapshot = {
      ...previous,
      ...changes,
      ...(!isActiveStatus(status) && { pendingRequest: null, note: null }),
      version: previous.version + 1,
      timeline: timelineEvent
        ? [...previous.timeline, { event: timelineEvent, time }]
        : previous.timeline,
      updatedAt: time,
    };
    if (!isActiveStatus(status)) this.activeRecords.delete(record);
    this.changeLog.push(record);
    this.onChange(toReport(record));
  }
}
