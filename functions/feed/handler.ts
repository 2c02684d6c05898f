import { randomUUID } from 'node:crypto';
import { attempt, memoize } from 'es-toolkit';
import pLimit from 'p-limit';
import { bankEventSchema, eventBatchSchema, type BankEvent } from '@/domain/contracts/bank-events';
import { paths } from '@/domain/contracts/firestore-paths';
import { toInstant } from '@/domain/market/clock';
import { isAlertChannel, type DisplayChannel } from '@/domain/market/quote-channels';
import type { Quote } from '@/domain/schemas/quote';
import { evaluateAlerts } from '../alerts/evaluate';
import type { Backend } from '../backend';
import { storeBoard, storeQuotes } from '../market/store-quotes';
import { ingestReport } from '../orders/ingest';
import { applyCustomerAccess } from '../session/customer-access';
import { addFormatVersion } from '../storage';
import { isAuthentic, type FeedMessage } from './signature';

const CONCURRENCY = 25;

export interface FeedReply {
  status: number;
  /** Indexes into the batch: the bank must fix `invalid` items and resend `failed` ones. */
  body: { invalid: number[]; failed: number[] } | { error: string };
}

type QuoteWriter = (channel: DisplayChannel) => Promise<void>;

/** All quotes of one channel share one transaction, started by the first of them. */
function createQuoteWriter(backend: Backend, events: (BankEvent | undefined)[]): QuoteWriter {
  const listQuotes = (channel: DisplayChannel): Quote[] =>
    events.flatMap((event) =>
      event?.type === 'quote' && event.channel === channel ? [event.quote] : [],
    );
  return memoize((channel: DisplayChannel) => storeQuotes(backend, channel, listQuotes(channel)));
}

async function applyEvent(
  backend: Backend,
  event: BankEvent,
  writeQuotes: QuoteWriter,
): Promise<unknown> {
  switch (event.type) {
    case 'order':
      return ingestReport(backend, event.report);
    case 'quote':
      return isAlertChannel(event.channel)
        ? evaluateAlerts(backend, event.channel, event.quote)
        : writeQuotes(event.channel);
    case 'board':
      return storeBoard(backend, event.board);
    case 'customer':
      return applyCustomerAccess(
        backend,
        await backend.identity.getCustomer({ customerId: event.customerId }),
      );
    case 'heartbeat':
      return backend.db
        .doc(paths.heartbeat)
        .set(addFormatVersion({ time: toInstant(backend.clock.now()) }));
  }
}

export async function handleFeedMessage(
  backend: Backend,
  message: FeedMessage,
): Promise<FeedReply> {
  if (!isAuthentic(message, backend.getFeedSecret(), backend.clock.now())) {
    return { status: 401, body: { error: 'Invalid signature or timestamp' } };
  }
  const [, batch] = attempt(() => eventBatchSchema.parse(JSON.parse(message.rawBody.toString())));
  if (!batch) return { status: 400, body: { error: 'Invalid batch' } };

  const requestId = randomUUID();
  const events = batch.events.map((item) => bankEventSchema.safeParse(item).data);
  const writeQuotes = createQuoteWriter(backend, events);
  const invalid = events.flatMap((event, index) => (event ? [] : [index]));
  const failed: number[] = [];
  await pLimit(CONCURRENCY).map(events, async (event, index) => {
    if (!event) return;
    await applyEvent(backend, event, writeQuotes).catch((error: unknown) => {
      failed.push(index);
      backend.logger.error('Feed event failed', {
        requestId,
        type: event.type,
        reason: String(error),
      });
    });
  });
  if (invalid.length > 0) backend.logger.warn('Invalid feed events', { requestId, invalid });
  return { status: 200, body: { invalid, failed } };
}
