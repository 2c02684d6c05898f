import * as z from 'zod';
import { buildOrder } from '@/domain/orders/report';
import { orderTermsSchema } from '@/domain/schemas/order';
import { idSchema, positiveDecimalSchema } from '@/domain/schemas/primitives';
import { acceptOrder } from '../exchange/commands';
import { fillOrder as executeFill } from '../exchange/fills';
import { priceFundOrder } from '../exchange/lifecycle';
import { toReport } from '../exchange/order-store';
import { defineControl } from './define-control';

const MAX_LISTED_ORDERS = 20;

export const listOrders = defineControl(
  'Lists the newest orders.',
  { customerId: idSchema.optional() },
  (bank, { customerId }) =>
    [...bank.orders.records.values()]
      .filter(({ account }) => !customerId || account.owner.customerId === customerId)
      .slice(-MAX_LISTED_ORDERS)
      .reverse()
      .map((record) => buildOrder(toReport(record))),
);

export const fillOrder = defineControl(
  'Fills part of an order. The price defaults to its limit, then to the last price.',
  {
    orderNumber: z.string(),
    quantity: positiveDecimalSchema,
    price: positiveDecimalSchema.optional(),
  },
  (bank, { orderNumber, quantity, price }) => {
    const record = bank.orders.getRecordByNumber(orderNumber);
    const fillPrice =
      price ?? record.snapshot.limitPrice ?? bank.market.getPrice(record.security, bank.now());
    executeFill(bank, record, quantity, fillPrice, bank.now());
  },
);

export const setMatching = defineControl(
  'Pauses or resumes automatic matching for a security.',
  { securityId: idSchema, isPaused: z.boolean() },
  (bank, { securityId, isPaused }) => {
    if (isPaused) bank.pausedSecurityIds.add(securityId);
    else bank.pausedSecurityIds.delete(securityId);
  },
);

export const priceFunds = defineControl(
  'Deals the waiting mutual fund orders without waiting for the cut-off.',
  { securityId: idSchema.optional() },
  (bank, { securityId }) => {
    for (const record of [...bank.orders.activeRecords]) {
      const { id, type } = record.security.listing;
      if (type === 'fund' && (!securityId || id === securityId)) priceFundOrder(bank, record);
    }
  },
);

export const placeBranchOrder = defineControl(
  "Places an order through another of the bank's channels.",
  { customerId: idSchema, ...orderTermsSchema.shape },
  (bank, { customerId, ...terms }) =>
    acceptOrder(
      bank,
      bank.customers.getAccount({ customerId, accountId: terms.accountId }),
      terms,
      null,
    ).snapshot,
);
