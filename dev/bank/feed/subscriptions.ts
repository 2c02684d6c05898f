import type { BankEvent } from '@/domain/contracts/bank-events';
import { HEARTBEAT_INTERVAL_MS, SECOND_MS } from '@/domain/limits';
import { QUOTE_CHANNELS, type QuoteChannel } from '@/domain/market/quote-channels';
import type { Bank } from '../bank';
import type { SimulatedSecurity } from '../catalogue/security';
import { buildBoard } from '../market/board';
import { buildQuote } from '../market/quotes';

const BOARD_INTERVAL_MS = 5 * SECOND_MS;

interface QuoteLease {
  channel: QuoteChannel;
  security: SimulatedSecurity;
  expiresAtMs: number;
  lastSentTime?: string;
}

/** The leases on quotes and boards, and the events that they are due. */
export class Subscriptions {
  readonly quoteLeases = new Map<string, QuoteLease>();
  private readonly boardExpiries = new Map<boolean, number>();

  constructor(private readonly bank: Bank) {}

  leaseQuotes(channel: QuoteChannel, securityIds: readonly string[], leaseMs: number): void {
    for (const security of this.bank.market.findSecurities(securityIds)) {
      this.quoteLeases.set(`${channel}:${security.listing.id}`, {
        channel,
        security,
        expiresAtMs: this.bank.now() + leaseMs,
      });
    }
  }

  leaseBoard(delayed: boolean, leaseMs: number): void {
    this.boardExpiries.set(delayed, this.bank.now() + leaseMs);
  }

  /** Returns the events for the `tickIndex`th second of the feed; index 0 includes every kind. */
  collectEvents(tickIndex: number): BankEvent[] {
    const { bank } = this;
    const isDue = (intervalMs: number): boolean => (tickIndex * SECOND_MS) % intervalMs === 0;
    const events: BankEvent[] = isDue(HEARTBEAT_INTERVAL_MS) ? [{ type: 'heartbeat' }] : [];

    for (const [key, lease] of this.quoteLeases) {
      const settings = QUOTE_CHANNELS[lease.channel];
      if (lease.expiresAtMs <= bank.now()) this.quoteLeases.delete(key);
      else if (isDue(settings.intervalMs)) {
        const quote = buildQuote(
          bank.market,
          lease.security,
          bank.getFeedTime(settings.delayed),
          settings,
        );
        if (quote.time !== lease.lastSentTime)
          events.push({ type: 'quote', channel: lease.channel, quote });
        lease.lastSentTime = quote.time;
      }
    }
    for (const [delayed, expiresAtMs] of this.boardExpiries) {
      if (expiresAtMs <= bank.now() || !isDue(BOARD_INTERVAL_MS)) continue;
      events.push({
        type: 'board',
        board: buildBoard(bank.market, bank.getFeedTime(delayed), bank.now(), delayed),
      });
    }
    return events;
  }
}
