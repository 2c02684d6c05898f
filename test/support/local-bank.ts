import { randomUUID } from 'node:crypto';
import { Bank } from '@/dev/bank/bank';
import { controls } from '@/dev/bank/controls';
import { stepExchange } from '@/dev/bank/exchange/lifecycle';
import { createSimulatedGateway } from '@/dev/bank/gateway';
import { buildOrder } from '@/domain/orders/report';
import { buildTerms, LEUMI_ID, NOW } from './builders';

/** An in-process bank on a frozen clock, with one customer and Leumi fixed at ₪50. */
export function createLocalBank({ now = NOW, ...customerOptions } = {}) {
  const bank = new Bank({
    seed: 1,
    catalogueSize: 900,
    usesRealCalendars: true,
    clock: { now: () => Date.parse(now) },
  });
  const gateway = createSimulatedGateway(bank);
  const runControl = (name, input = {}) => controls[name].run(bank, input);
  runControl('setPrice', { securityId: LEUMI_ID, price: '50', isRetroactive: true });
  const { customerId, accountId } = runControl('createCustomer', customerOptions);
  const owner = { customerId, accountId };

  function runCycles(cycleCount) {
    for (let cycle = 0; cycle < cycleCount; cycle += 1) stepExchange(bank);
  }

  /** Places an order and runs the cycle that acknowledges it. Returns the order's reference. */
  function placeOrder(terms = {}) {
    const { order } = gateway.placeOrder({
      customerId,
      clientOrderKey: randomUUID(),
      terms: buildTerms({ accountId, ...terms }),
    });
    runCycles(1);
    return { customerId, orderId: order.id, orderNumber: order.orderNumber };
  }

  return {
    bank,
    gateway,
    owner,
    runControl,
    runCycles,
    placeOrder,
    getOrder: (reference) => buildOrder(gateway.getOrder(reference)),
    getAccount: () => gateway.getAccounts(owner)[0],
    quoteOrder: (terms) =>
      gateway.quoteOrder({
        customerId,
        terms: buildTerms({ accountId, ...terms }),
        orderId: null,
        delayed: false,
      }).quote,
    findContract: (kind) =>
      [...bank.market.securities.values()].find(({ contract }) => contract?.kind === kind),
  };
}
