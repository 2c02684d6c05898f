import * as z from 'zod';
import {
  countSchema,
  currencySchema,
  dateSchema,
  decimalSchema,
  idSchema,
  instantSchema,
  orderTypeSchema,
  positiveDecimalSchema,
} from './primitives';

export const exchangeSchema = z.enum([
  'TASE',
  'NYSE',
  'NASDAQ',
  'EU_LSE',
  'EU_XETRA',
  'EU_PARIS',
  'EU_AMSTERDAM',
  'EU_SIX',
]);
export type Exchange = z.infer<typeof exchangeSchema>;

export const TRADABLE_TYPES = ['stock', 'bond', 'fund', 'etf', 'option', 'future'] as const;
const securityTypeSchema = z.enum([...TRADABLE_TYPES, 'index', 'currency']);
export type SecurityType = z.infer<typeof securityTypeSchema>;

const quoteUnitSchema = z.enum(['whole', 'agorot', 'pence', 'points']);
export type QuoteUnit = z.infer<typeof quoteUnitSchema>;

/** A security's identity. It holds no price, so every customer may read it. */
export const listingSchema = z
  .object({
    id: idSchema,
    number: z.string().optional(),
    isin: z.string().optional(),
    symbol: z.string(),
    name: z.string(),
    nameHe: z.string().optional(),
    type: securityTypeSchema,
    exchange: exchangeSchema,
    currency: currencySchema,
    quoteUnit: quoteUnitSchema,
  })
  .meta({ id: 'Listing' });
export type Listing = z.infer<typeof listingSchema>;

const tradingRulesSchema = z
  .object({
    orderTypes: z.array(orderTypeSchema).describe('Empty when the security is not tradable.'),
    tickTable: z
      .array(z.object({ fromPrice: decimalSchema, tick: positiveDecimalSchema }))
      .min(1)
      .describe('Ascending price bands; the first starts at 0.'),
    quantityStep: positiveDecimalSchema,
    minOrderValue: decimalSchema.describe('Does not apply to the sale of a whole position.'),
  })
  .meta({ id: 'TradingRules' });
export type TradingRules = z.infer<typeof tradingRulesSchema>;

export const returnPeriodSchema = z.enum(['1M', 'YTD', '1Y', '3Y']);
export type ReturnPeriod = z.infer<typeof returnPeriodSchema>;
export const fundReturnsSchema = z.record(returnPeriodSchema, decimalSchema.nullable());

export const derivativeKindSchema = z.enum(['call', 'put', 'future']);
export type DerivativeKind = z.infer<typeof derivativeKindSchema>;

const contractSchema = z
  .object({
    kind: derivativeKindSchema,
    underlying: listingSchema,
    strike: decimalSchema.nullable(),
    expiry: dateSchema,
    expiresAt: instantSchema,
    multiplier: positiveDecimalSchema,
    openInterest: countSchema,
    interestRate: z.number(),
    dividendYield: z.number(),
  })
  .meta({ id: 'Contract' });
export type Contract = z.infer<typeof contractSchema>;

const keyDataSchema = z
  .object({
    yearHigh: decimalSchema,
    yearLow: decimalSchema,
    marketCap: decimalSchema,
    priceEarnings: decimalSchema,
    dividendYieldPct: decimalSchema,
    yieldPct: decimalSchema,
    couponPct: decimalSchema,
    durationYears: decimalSchema,
    linkage: z.enum(['none', 'cpi', 'usd']),
    maturity: dateSchema,
    managementFeePct: decimalSchema,
    returns: fundReturnsSchema,
    cutOffAt: instantSchema,
  })
  .partial()
  .meta({ id: 'KeyData' });
export type KeyData = z.infer<typeof keyDataSchema>;

const tradingSessionSchema = z
  .object({
    date: dateSchema,
    preOpensAt: instantSchema,
    opensAt: instantSchema,
    preClosesAt: instantSchema,
    closesAt: instantSchema,
  })
  .meta({ id: 'TradingSession' });
export type TradingSession = z.infer<typeof tradingSessionSchema>;

export const calendarSchema = z
  .object({
    exchange: exchangeSchema,
    timeZone: z.string(),
    sessions: z.array(tradingSessionSchema).describe('The current and next sessions, ascending.'),
  })
  .meta({ id: 'Calendar' });
export type Calendar = z.infer<typeof calendarSchema>;

export const instrumentSchema = z
  .object({
    listing: listingSchema,
    rules: tradingRulesSchema,
    calendar: calendarSchema,
    keyData: keyDataSchema,
    contract: contractSchema.nullable(),
  })
  .meta({ id: 'Instrument' });
export type Instrument = z.infer<typeof instrumentSchema>;

const actionFields = { id: idSchema, securityId: idSchema, time: instantSchema };
export const corporateActionSchema = z
  .discriminatedUnion('kind', [
    z.object({ ...actionFields, kind: z.literal('split'), ratio: positiveDecimalSchema }),
    z.object({ ...actionFields, kind: z.literal('expiry'), settlementPrice: decimalSchema }),
  ])
  .meta({ id: 'CorporateAction' });
export type CorporateAction = z.infer<typeof corporateActionSchema>;
