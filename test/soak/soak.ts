import { randomUUID } from 'node:crypto';
import { chunk, noop, range, sortBy, union } from 'es-toolkit';
import { sampleUniform } from '@/dev/bank/random';
import { MAX_EVENTS_PER_BATCH } from '@/domain/contracts/bank-events';
import { getPreviousTick } from '@/domain/orders/ticks';
import { runMaintenance } from '@/functions/maintenance';
import { createLocalServer } from '../support/local-server';
import { compareWithBank } from './comparison';
import { CRASH_POINT_COUNT, injectFaults, removeDeduplication } from './faults';

const SECURITY_IDS = ['629014', '662577', '691212', '1143718', 'US-KO'];
const ROUNDS_PER_MAINTENANCE = 4;
const MAX_POLL_COUNT = 20;

/** Records which bank orders each key produced, independently of the code under test. */
function trackOrdersByIntent({ bankClient }) {
  const ordersByIntent = new Map();
  const { placeOrder } = bankClient;
  bankClient.placeOrder = async (request) => {
    const report = await placeOrder(request);
    if (report)
      ordersByIntent.set(
        request.clientOrderKey,
        union(ordersByIntent.get(request.clientOrderKey) ?? [], [report.order.id]),
      );
    return report;
  };
  return ordersByIntent;
}

/** `without` is "deduplication" or "reconciliation", to show that the soak depends on each. */
export async function runSoak(ports, { orderCount, customerCount, seed, without }) {
  // Rounds compress hours into seconds, which the wall-clock rate limit would refuse.
  const server = createLocalServer(ports, { consumeRate: async () => undefined });
  let sampleIndex = 0;
  const getRandom = () => sampleUniform(seed, sampleIndex++);
  const pickItem = (items) => items[Math.floor(getRandom() * items.length)];
  const faultCounts = {};
  const countFault = (name) => (faultCounts[name] = (faultCounts[name] ?? 0) + 1);
  const drawFault = (name, probability) => getRandom() < probability && Boolean(countFault(name));

  if (without === 'deduplication') removeDeduplication(server);
  const ordersByIntent = trackOrdersByIntent(server);
  const faults = injectFaults(server, getRandom, countFault);
  const reconcile = () =>
    without === 'reconciliation' ? Promise.resolve() : runMaintenance(server.backend);
  const queuedEvents = [];
  server.bank.events.on('event', (event) => queuedEvents.push(event));

  const customers = await Promise.all(
    range(customerCount).map(() => server.signInCustomer({ cash: '5000000' })),
  );
  const intents = [];

  function generateTerms({ customerId, accountId }) {
    const securityId = pickItem(SECURITY_IDS);
    const { lastPrice } = server.gateway.getQuotes({ securityIds: [securityId] })[0];
    const quantity = 40 + Math.floor(getRandom() * 200);
    const held = server.gateway
      .getPositions({ customerId, accountId })
      .find(({ security }) => security.id === securityId);
    const limitPrice = pickItem([
      null,
      lastPrice,
      getPreviousTick([{ fromPrice: '0', tick: '0.1' }], lastPrice),
    ]);
    return {
      securityId,
      limitPrice,
      quantity: String(quantity),
      type: limitPrice ? 'limit' : 'market',
      side: held?.availableQuantity >= quantity ? pickItem(['buy', 'sell']) : 'buy',
    };
  }

  async function sendOrder(customer, { terms, clientOrderKey }) {
    if (drawFault('lost request', 0.04)) return undefined;
    const submitOrder = () => customer.submitOrder(terms, clientOrderKey);
    const result = await (
      getRandom() < 0.12
        ? faults.runWithCrash(pickItem(range(CRASH_POINT_COUNT)), submitOrder)
        : submitOrder()
    ).catch(noop);
    return drawFault('lost reply', 0.04) ? undefined : result;
  }

  /** Acts like the app: one send, which the network may repeat, then polls until the outcome is known. */
  async function runOrder(customer) {
    const intent = { clientOrderKey: randomUUID(), terms: generateTerms(customer) };
    intents.push(intent);
    let [result] = await Promise.all(
      range(drawFault('repeated request', 0.15) ? 2 : 1).map(() => sendOrder(customer, intent)),
    );
    const isUnknown = () => !result || result.outcome === 'unknown';
    if (isUnknown() && drawFault('app closed while unknown', 0.3)) return;
    for (let pollCount = 0; isUnknown() && pollCount < MAX_POLL_COUNT; pollCount += 1)
      result = await customer.callOperation('resolveOrder', intent).catch(noop);
    if (isUnknown())
      throw new Error(`Key ${intent.clientOrderKey} stayed unknown after ${MAX_POLL_COUNT} polls`);
    intent.result = result;
  }

  async function raceChange(customer) {
    const { snapshot } =
      [...server.bank.orders.activeRecords].find(
        ({ account }) => account.id === customer.accountId,
      ) ?? {};
    const operation = pickItem(['cancelOrder', 'modifyOrder']);
    if (!snapshot || !drawFault(`racing ${operation}`, 0.5)) return;
    await customer
      .callOperation(operation, {
        orderId: snapshot.id,
        changes: { ...snapshot, quantity: String(snapshot.quantity - 10) },
      })
      .catch(noop);
  }

  async function deliverEvents() {
    const deliveries = queuedEvents.splice(0).filter((event) => {
      const isLate = drawFault('late event', 0.1);
      if (isLate || drawFault('repeated event', 0.1)) queuedEvents.push(event);
      return !isLate && !drawFault('dropped event', 0.15);
    });
    const shuffled = sortBy(
      deliveries.map((event) => ({ event, rank: getRandom() })),
      ['rank'],
    ).map(({ event }) => event);
    for (const batch of chunk(shuffled, MAX_EVENTS_PER_BATCH)) await server.sendEvents(batch);
  }

  for (let round = 1; intents.length < orderCount; round += 1) {
    await Promise.all([
      deliverEvents(),
      ...customers.map(raceChange),
      ...customers.slice(0, orderCount - intents.length).map(runOrder),
    ]);
    await faults.deliverLateRequests();
    server.runControl('advanceClock', { minutes: 0.5 });
    server.runCycles(1);
    if (round % ROUNDS_PER_MAINTENANCE !== 0) continue;
    await Promise.all([
      reconcile().catch(noop),
      ...customers.map((customer) => customer.callOperation('reportActivity', { idleMs: 0 })),
    ]);
  }

  await deliverEvents();
  faults.disableFaults();
  server.runControl('advanceClock', { minutes: 2 });
  await reconcile();
  const fillCount = [...server.bank.orders.records.values()].reduce(
    (total, { fills }) => total + fills.length,
    0,
  );
  return {
    orders: intents.length,
    ...(await compareWithBank(server, intents, ordersByIntent)),
    placedCount: server.bank.orders.records.size,
    fillCount,
    faultCounts,
  };
}
