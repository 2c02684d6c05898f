import * as z from 'zod';
import {
  countSchema,
  decimalSchema,
  idSchema,
  instantSchema,
  positiveDecimalSchema,
} from './primitives';
import { calendarSchema, listingSchema } from './security';

const priceSchema = positiveDecimalSchema.nullable();
const depthLevelSchema = z
  .object({ price: decimalSchema, size: countSchema })
  .meta({ id: 'DepthLevel' });
export type DepthLevel = z.infer<typeof depthLevelSchema>;

const depthSchema = z.object({ bids: z.array(depthLevelSchema), asks: z.array(depthLevelSchema) });
export type Depth = z.infer<typeof depthSchema>;

export const quoteSchema = z
  .object({
    securityId: idSchema,
    lastPrice: priceSchema,
    previousClose: priceSchema,
    changePct: decimalSchema.nullable(),
    bid: priceSchema,
    ask: priceSchema,
    bidSize: countSchema,
    askSize: countSchema,
    volume: countSchema,
    time: instantSchema,
    delayed: z.boolean(),
    depth: depthSchema.optional(),
  })
  .meta({ id: 'Quote' });
export type Quote = z.infer<typeof quoteSchema>;
export type QuoteMap = ReadonlyMap<string, Quote>;

export const chartPeriodSchema = z.enum(['1D', '1W', '1M', '1Y']);
export type ChartPeriod = z.infer<typeof chartPeriodSchema>;

export const priceBarSchema = z
  .object({
    securityId: idSchema,
    t: instantSchema,
    o: decimalSchema,
    h: decimalSchema,
    l: decimalSchema,
    c: decimalSchema,
    v: countSchema,
  })
  .meta({ id: 'PriceBar' });
export type PriceBar = z.infer<typeof priceBarSchema>;

export const regionSchema = z.enum(['israel', 'us', 'europe']);
export type Region = z.infer<typeof regionSchema>;
export const moverKindSchema = z.enum(['gainers', 'losers', 'active']);
export type MoverKind = z.infer<typeof moverKindSchema>;

export const sparklinesSchema = z
  .record(idSchema, z.array(decimalSchema))
  .describe('Closes of the 1D bars, by security id.');
export type Sparklines = z.infer<typeof sparklinesSchema>;

export const boardSchema = z
  .object({
    delayed: z.boolean(),
    time: instantSchema,
    indices: z.record(regionSchema, z.array(listingSchema)),
    rates: z.array(listingSchema),
    movers: z.record(regionSchema, z.record(moverKindSchema, z.array(listingSchema))),
    quotes: z.array(quoteSchema),
    sparklines: sparklinesSchema,
    calendars: z.array(calendarSchema),
  })
  .meta({ id: 'Board' });
export type Board = z.infer<typeof boardSchema>;
