import { EventEmitter } from 'node:events';
import type { BankEvent } from '@/domain/contracts/bank-events';
import type { BankOperationName } from '@/domain/contracts/bank-operations';
import { QUOTE_DELAY_MS } from '@/domain/limits';
import type { Account } from './accounts/account';
import { CustomerRegistry } from './accounts/customers';
import { populateCatalogue, type CatalogueOptions } from './catalogue/populate';
import { OrderStore } from './exchange/order-store';
import { Subscriptions } from './feed/subscriptions';
import { Market } from './market/market';

export interface BankOptions extends CatalogueOptions {
  seed: number;
  usesRealCalendars: boolean;
  clock: { now: () => number };
}

export interface OutboxMessage {
  customerId: string;
  time: string;
  text: string;
}

export interface Fault {
  operation: BankOperationName;
  customerId?: string;
  securityId?: string;
  mode: 'delay' | 'error' | 'dropReply';
  delayMs: number;
  count: number;
}

/** The simulated bank's whole state. Behaviour lives in the functions that take it. */
export class Bank {
  readonly events = new EventEmitter<{ event: [BankEvent] }>();
  readonly customers = new CustomerRegistry();
  readonly subscriptions = new Subscriptions(this);
  readonly market: Market;
  readonly orders: OrderStore;
  readonly outbox: OutboxMessage[] = [];
  /** Securities whose orders fill only through the fillOrder control. */
  readonly pausedSecurityIds = new Set<string>();
  faults: Fault[] = [];
  dropsOrderEvents = false;
  clockOffsetMs = 0;

  constructor(private readonly options: BankOptions) {
    this.market = new Market(options.seed, options.usesRealCalendars);
    // The start time keeps order ids distinct from those that a device cached in an earlier run.
    this.orders = new OrderStore(this.now().toString(36), (report) => {
      if (!this.dropsOrderEvents) this.events.emit('event', { type: 'order', report });
    });
    populateCatalogue(this.market, options, this.now());
  }

  now(): number {
    return this.options.clock.now() + this.clockOffsetMs;
  }

  getFeedTime(delayed: boolean): number {
    return this.now() - (delayed ? QUOTE_DELAY_MS : 0);
  }

  /** Balances use the customer's own feed, so that they reveal no real-time price. */
  getCustomerTime(account: Account): number {
    return this.getFeedTime(!account.owner.realtimeQuotes);
  }
}
