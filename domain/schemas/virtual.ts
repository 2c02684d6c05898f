import Big from 'big.js';
import * as z from 'zod';
import { MAX_VIRTUAL_START_CASH } from '../limits';
import { positionSchema } from './account';
import {
  currencySchema,
  decimalSchema,
  idSchema,
  instantSchema,
  nameSchema,
  sideSchema,
} from './primitives';
import { listingSchema } from './security';

export const startCashSchema = z
  .string()
  .regex(/^\d{1,12}(\.\d{1,2})?$/, { abort: true })
  .refine((cash) => Big(cash).gt(0) && Big(cash).lte(MAX_VIRTUAL_START_CASH));

const virtualPositionSchema = positionSchema.extend({
  /** Corporate actions up to this instant are already reflected in the position. */
  adjustedAt: instantSchema,
});
export type VirtualPosition = z.infer<typeof virtualPositionSchema>;

export const virtualPortfolioSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  baseCurrency: currencySchema,
  startCash: decimalSchema,
  cash: decimalSchema,
  positions: z.array(virtualPositionSchema),
  /** The TA-125 level at creation. */
  benchmarkStart: decimalSchema.nullable(),
  createdAt: instantSchema,
});
export type VirtualPortfolio = z.infer<typeof virtualPortfolioSchema>;

export const virtualTradeSchema = z.object({
  id: idSchema,
  portfolioId: z.uuid(),
  securityId: idSchema,
  security: listingSchema,
  /** A split's quantity is the number of units added or removed, at price 0. */
  kind: z.enum(['trade', 'copy', 'split', 'expiry']),
  side: sideSchema,
  quantity: decimalSchema,
  price: decimalSchema,
  rate: decimalSchema,
  time: instantSchema,
});
export type VirtualTrade = z.infer<typeof virtualTradeSchema>;
