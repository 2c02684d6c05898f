import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import * as z from 'zod';
import { DAY_MS, MINUTE_MS } from '@/domain/limits';
import { toDecimal } from '@/domain/money/decimal';
import {
  countSchema,
  decimalSchema,
  idSchema,
  positiveDecimalSchema,
} from '@/domain/schemas/primitives';
import { TEST_PASSWORD } from '../../test-logins';
import type { Account } from '../accounts/account';
import type { Bank } from '../bank';
import { recordPastOrder } from '../exchange/fills';
import { getCyclicItem } from '../random';
import { defineControl } from './define-control';

const HISTORY_DAY_COUNT = 30;
const holdingSchema = z.object({
  securityId: idSchema,
  quantity: positiveDecimalSchema,
  price: positiveDecimalSchema.optional(),
});

/** Books `purchases` as past orders, after one deposit that leaves exactly `cash`. */
function fundAccount(
  bank: Bank,
  account: Account,
  cash: string,
  purchases: z.infer<typeof holdingSchema>[],
): void {
  const startMs = bank.now() - HISTORY_DAY_COUNT * DAY_MS;
  purchases.forEach((purchase, index) =>
    recordPastOrder(bank, account, { ...purchase, side: 'buy' }, startMs + index * MINUTE_MS),
  );
  account.recordDeposit(toDecimal(account.cash.neg().plus(cash)), startMs - DAY_MS);
}

export const createCustomer = defineControl(
  'Creates a customer with one account, and returns the login.',
  {
    cash: decimalSchema.default('100000'),
    hasDelayedQuotes: z.boolean().default(false),
    requiresCode: z.boolean().default(false),
    tradesDerivatives: z.boolean().default(false),
    holdings: z.array(holdingSchema).default([]),
    generatedHoldingCount: countSchema.default(0),
    generatedOrderCount: countSchema.default(0),
  },
  (
    bank,
    {
      cash,
      hasDelayedQuotes,
      requiresCode,
      tradesDerivatives,
      holdings,
      generatedHoldingCount,
      generatedOrderCount,
    },
  ) => {
    const login = { loginId: `user-${randomUUID().slice(0, 8)}`, password: TEST_PASSWORD };
    const customer = bank.customers.addCustomer({
      ...login,
      realtimeQuotes: !hasDelayedQuotes,
      requiresCode,
    });
    const account = bank.customers.openAccount(
      customer,
      tradesDerivatives ? ['writeOptions', 'futures'] : [],
    );

    const generatedHoldings = [...bank.market.securities.values()]
      .filter(({ listing }) => listing.type === 'stock' || listing.type === 'bond')
      .slice(0, generatedHoldingCount)
      .map(({ listing }) => ({ securityId: listing.id, quantity: '100' }));
    const generatedOrders = range(Math.max(generatedOrderCount, generatedHoldingCount)).map(
      (index) => getCyclicItem(generatedHoldings, index),
    );
    fundAccount(bank, account, cash, [...holdings, ...generatedOrders]);
    return { ...login, customerId: customer.customerId, accountId: account.id };
  },
);

export const setEntitlement = defineControl(
  "Grants or withdraws a customer's real-time quotes.",
  { customerId: idSchema, realtimeQuotes: z.boolean() },
  (bank, { customerId, realtimeQuotes }) => {
    bank.customers.getCustomer(customerId).realtimeQuotes = realtimeQuotes;
    bank.events.emit('event', { type: 'customer', customerId });
  },
);

export const depositCash = defineControl(
  'Deposits cash; a negative amount withdraws it.',
  { customerId: idSchema, accountId: idSchema, amount: decimalSchema },
  (bank, request) => bank.customers.getAccount(request).recordDeposit(request.amount, bank.now()),
);

export const listMessages = defineControl(
  'Lists the outbox, newest first.',
  { customerId: idSchema.optional() },
  (bank, { customerId }) =>
    bank.outbox.filter((message) => !customerId || message.customerId === customerId).reverse(),
);
