import * as z from 'zod';
import { dateSchema, decimalSchema, idSchema, instantSchema, sideSchema } from './primitives';
import { listingSchema } from './security';

const permissionSchema = z.enum(['writeOptions', 'futures']);
export type Permission = z.infer<typeof permissionSchema>;

export const accountSchema = z
  .object({
    id: idSchema,
    number: z.string(),
    currency: z.literal('ILS'),
    cash: decimalSchema,
    buyingPower: decimalSchema.describe('Cash less reservations for open buys and margin.'),
    permissions: z.array(permissionSchema),
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const customerSchema = z
  .object({
    customerId: idSchema.describe('Opaque; never the typed login.'),
    accountIds: z.array(idSchema),
    realtimeQuotes: z.boolean(),
    requiresCode: z.boolean(),
  })
  .meta({ id: 'Customer' });
export type Customer = z.infer<typeof customerSchema>;

export const sessionSchema = z.object({
  sessionId: idSchema,
  userId: idSchema,
  accountIds: z.array(idSchema),
  realtimeQuotes: z.boolean(),
  expiresAt: instantSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const positionSchema = z.object({
  security: listingSchema,
  quantity: decimalSchema.describe('Negative for a short position.'),
  avgCost: decimalSchema.describe("In the listing's currency."),
  baseCost: decimalSchema.describe("Total cost in the base currency, at each trade's rate."),
});
export type Position = z.infer<typeof positionSchema>;

export const accountPositionSchema = positionSchema
  .extend({
    availableQuantity: decimalSchema.describe('Quantity less the units on open sell orders.'),
    previousQuantity: decimalSchema.describe('Quantity at the previous close.'),
    netPurchases: decimalSchema.describe("Today's purchases less sale proceeds, before fees."),
    basePurchases: decimalSchema.describe("Today's purchases alone, in ILS."),
    baseNetPurchases: decimalSchema.describe("netPurchases in ILS, at each trade's rate."),
  })
  .meta({ id: 'AccountPosition' });
export type AccountPosition = z.infer<typeof accountPositionSchema>;

export const holdingSchema = accountPositionSchema.extend({
  accountId: idSchema,
  securityId: idSchema,
  marketValue: decimalSchema.nullable(),
  unrealisedPnl: decimalSchema.nullable(),
});
export type Holding = z.infer<typeof holdingSchema>;

export const performancePeriodSchema = z.enum(['1M', 'YTD', '1Y']);
export type PerformancePeriod = z.infer<typeof performancePeriodSchema>;

export const benchmarkSchema = z.enum(['ta125', 'sp500']);
export type Benchmark = z.infer<typeof benchmarkSchema>;

export const valuePointSchema = z
  .object({
    date: dateSchema,
    value: decimalSchema.describe('Securities plus cash at the end of the day, in ILS.'),
    netDeposits: decimalSchema.describe("The day's deposits less its withdrawals."),
    benchmarks: z.record(benchmarkSchema, decimalSchema).describe('Index levels at the same time.'),
  })
  .meta({ id: 'ValuePoint' });
export type ValuePoint = z.infer<typeof valuePointSchema>;

export const executionSchema = z
  .object({
    id: idSchema,
    orderNumber: z.string(),
    security: listingSchema,
    side: sideSchema,
    quantity: decimalSchema,
    price: decimalSchema,
    fee: decimalSchema,
    rate: decimalSchema,
    time: instantSchema,
  })
  .meta({ id: 'Execution' });
export type Execution = z.infer<typeof executionSchema>;

const incomeItemSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['sale', 'dividend']),
    security: listingSchema,
    amount: decimalSchema,
    time: instantSchema,
  })
  .meta({ id: 'IncomeItem' });
export type IncomeItem = z.infer<typeof incomeItemSchema>;

export const yearSummarySchema = z
  .object({
    year: z.int(),
    realisedGains: decimalSchema,
    dividends: decimalSchema,
    fees: decimalSchema,
    taxWithheld: decimalSchema,
    items: z.array(incomeItemSchema).describe('Newest first. All amounts are in ILS.'),
  })
  .meta({ id: 'YearSummary' });
export type YearSummary = z.infer<typeof yearSummarySchema>;
