import * as z from 'zod';
import { SECOND_MS } from '@/domain/limits';
import { DEV_SECRETS, getFunctionUrl, getPorts, LOOPBACK, readBasePort } from '../environment';
import { Bank } from './bank';
import { stepExchange } from './exchange/lifecycle';
import { createPublisher } from './feed/publisher';
import { seedCustomers } from './seed-customers';
import { createBankServer } from './server';

const EXCHANGE_CYCLE_MS = 500;

const settings = z
  .object({
    SHAAR_SEED: z.coerce.number().int().default(1),
    SHAAR_CATALOGUE_SIZE: z.coerce.number().int().min(1000).max(50_000).default(5000),
    SHAAR_REAL_CALENDARS: z.stringbool().default(false),
    SHAAR_CATALOGUE_DIR: z.string().optional(),
  })
  .parse(process.env);

const bank = new Bank({
  seed: settings.SHAAR_SEED,
  catalogueSize: settings.SHAAR_CATALOGUE_SIZE,
  usesRealCalendars: settings.SHAAR_REAL_CALENDARS,
  referenceDirectory: settings.SHAAR_CATALOGUE_DIR,
  clock: Date,
});
seedCustomers(bank);

const ports = getPorts(readBasePort());
const feedUrl = getFunctionUrl(ports, 'bankFeed');
// Separate queues keep a fill from waiting behind a batch of quotes.
const publishMarketEvent = createPublisher(feedUrl, DEV_SECRETS.feedSecret);
bank.events.on('event', createPublisher(feedUrl, DEV_SECRETS.feedSecret));

let tickIndex = 0;
setInterval(
  () => bank.subscriptions.collectEvents(tickIndex++).forEach(publishMarketEvent),
  SECOND_MS,
);
setInterval(() => stepExchange(bank), EXCHANGE_CYCLE_MS);

const server = createBankServer(bank, DEV_SECRETS.gatewayToken).listen(ports.bank, LOOPBACK);
// Clients close idle connections; closing them here could race a request and fail it.
server.keepAliveTimeout = 0;
